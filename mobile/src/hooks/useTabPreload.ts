import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectIsMember } from '../redux/session';
import type { TabParamList } from '../types/navigation';
import { useAppSelector } from './useAppStore';

const PRELOADED_TAB_NAMES = ['Diary', 'ListenLater'] as const;
const PRELOAD_INTERVAL_MS = 1500;

/** While a member stays on the calling tab, mounts the core tabs one at a time, so that a first visit shows at once. */
export const useTabPreload = (): void => {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const isMember = useAppSelector(selectIsMember);

  useEffect(() => {
    if (!isMember) {
      return;
    }
    const preloadTab = (name: keyof TabParamList): void => {
      if (navigation.isFocused()) {
        navigation.preload(name);
      }
    };
    const timers = PRELOADED_TAB_NAMES.map((name, index) =>
      setTimeout(() => preloadTab(name), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [isMember, navigation]);
};

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { selectIsMember } from '../redux/session';
import type { TabParamList } from '../types/navigation';
import { useAppSelector } from './useAppStore';

const PRELOAD_INTERVAL_MS = 500;

/** While no screen covers the tabs, mounts a member's core tabs one at a time, so that a first visit shows at once. */
export const useTabPreload = (
  navigation: BottomTabBarProps['navigation'],
): void => {
  const isMember = useAppSelector(selectIsMember);
  const pendingNames = useRef<(keyof TabParamList)[]>(['Diary', 'ListenLater']);

  useFocusEffect(
    useCallback(() => {
      if (!isMember) {
        return;
      }
      const timer = setInterval(() => {
        const name = pendingNames.current.shift();
        if (name) {
          navigation.preload(name);
        } else {
          clearInterval(timer);
        }
      }, PRELOAD_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isMember, navigation]),
  );
};

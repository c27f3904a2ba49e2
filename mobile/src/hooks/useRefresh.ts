import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { TabParamList } from '../types/navigation';

interface Refresh {
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** Holds pull-to-refresh state, and also calls `refetch` on a second tap of the active tab. */
export const useRefresh = (refetch: () => Promise<unknown>): Refresh => {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          void refetch();
        }
      }),
    [navigation, refetch],
  );

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }, [refetch]);

  return { isRefreshing, refresh };
};

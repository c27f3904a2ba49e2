import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../constants/theme';

/** Returns the padding that keeps scrolled content clear of the home indicator and the tab bar. */
export const useBottomInset = (): number => {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return bottom + SPACING.lg + (isInsideTabs ? SIZES.tabBar + SPACING.md : 0);
};

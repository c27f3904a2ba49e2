import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';

/** Returns the edge of `columnCount` square tiles, `SPACING.xs` apart, that span the padded screen less `reservedWidth`. */
export const useTileSize = (
  columnCount: number,
  reservedWidth: number = 0,
): number => {
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  const contentWidth = width - left - right - SPACING.lg * 2 - reservedWidth;
  return Math.floor((contentWidth + SPACING.xs) / columnCount - SPACING.xs);
};

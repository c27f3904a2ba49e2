import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_WIDTH = 350;

/** True if the screen is so narrow, for its text size, that a row's controls must yield to its title. */
export const useIsCompact = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_MAX_WIDTH;
};

import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../constants/theme';

export const BADGE_SIZE = 22;
const ICON_SIZE = 13;

interface Props {
  isFilled: boolean;
}

/** The bookmark on a dark disc, which keeps it legible on any cover. */
const BookmarkBadge = ({ isFilled }: Props): ReactElement => (
  <View style={styles.badge}>
    <Bookmark
      color={COLORS.text}
      fill={isFilled ? COLORS.text : 'none'}
      size={ICON_SIZE}
    />
  </View>
);

// Memoized, so that a recycled grid cell does not redraw the SVG.
export default memo(BookmarkBadge);

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.well,
  },
});

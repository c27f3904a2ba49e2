import type { Album } from '@fullspin/contract/albums';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import {
  CHROME_MAX_FONT_SCALE,
  COLORS,
  RADII,
  SPACING,
} from '../constants/theme';
import { useTranslation } from '../hooks/useTranslation';
import AppText from './AppText';
import CoverButton from './CoverButton';

export const GRID_COLUMN_COUNT = 3;
const TILE_PADDING = 1;

interface Props {
  album: Album;
  stars: number | null;
}

/** A cell of a full-width cover grid. */
const CoverTile = ({ album, stars }: Props): ReactElement => {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();

  return (
    <View style={styles.tile}>
      <CoverButton
        album={album}
        size={width / GRID_COLUMN_COUNT - TILE_PADDING * 2}
        radius={0}
        detail={
          stars === null ? undefined : t('common.stars', { count: stars })
        }
      >
        {stars !== null && (
          <View aria-hidden style={styles.badge}>
            <Star color={COLORS.star} fill={COLORS.star} size={12} />
            <AppText
              variant="time"
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
              isBold
            >
              {stars}
            </AppText>
          </View>
        )}
      </CoverButton>
    </View>
  );
};

export default memo(CoverTile);

const styles = StyleSheet.create({
  tile: { padding: TILE_PADDING },
  badge: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.backdrop,
    pointerEvents: 'none',
  },
});

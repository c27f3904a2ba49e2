import type { Album } from '@fullspin/contract/albums';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import {
  CHROME_MAX_FONT_SCALE,
  COLORS,
  RADII,
  SPACING,
} from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { joinDetails } from '../utils/albums';
import AppText from './AppText';
import Cover from './Cover';
import Touchable from './Touchable';

export const GRID_COLUMN_COUNT = 3;
const TILE_PADDING = 1;

interface Props {
  album: Album;
  stars: number | null;
}

/** A cell of a full-width cover grid. It opens the Album screen. */
const CoverTile = ({ album, stars }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width } = useSafeAreaFrame();

  return (
    <Touchable
      aria-label={joinDetails([
        album.title,
        album.artistName,
        stars !== null && t('common.stars', { count: stars }),
      ])}
      onPress={() => navigation.navigate('Album', { albumId: album.id })}
      style={styles.tile}
    >
      <Cover
        album={album}
        size={width / GRID_COLUMN_COUNT - TILE_PADDING * 2}
        radius={0}
      />
      {stars !== null && (
        <View style={styles.badge}>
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
    </Touchable>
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
  },
});

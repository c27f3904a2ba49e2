import type { Tier } from '@fullspin/contract/lists';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTileSize } from '../../hooks/useTileSize';
import Touchable from '../Touchable';
import CaptionedCover from './CaptionedCover';
import TierLabel from './TierLabel';

/** The label and four albums. */
const COLUMN_COUNT = 5;

interface Props {
  tier: Tier;
}

/** A read-only tier whose albums open their screens. */
const TierRow = ({ tier }: Props): ReactElement => {
  const { index, label, albums } = tier;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tileSize = useTileSize(COLUMN_COUNT);

  return (
    <View
      role="group"
      aria-label={t('lists.tier', { label })}
      style={styles.row}
    >
      <TierLabel label={label} tierIndex={index} width={tileSize} />
      <View style={styles.albums}>
        {albums.map(album => (
          <Touchable
            key={album.id}
            onPress={() => navigation.push('Album', { albumId: album.id })}
          >
            <CaptionedCover album={album} size={tileSize} />
          </Touchable>
        ))}
      </View>
    </View>
  );
};

export default TierRow;

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.rowCover,
    flexDirection: 'row',
    gap: SPACING.xs,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: COLORS.well,
  },
  albums: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});

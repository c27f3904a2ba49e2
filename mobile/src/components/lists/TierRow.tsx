import type { Tier } from '@fullspin/contract/lists';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import CoverButton from '../CoverButton';
import CoverCaption from './CoverCaption';
import TierLabel from './TierLabel';
import type { TierLayout } from './useTierLayout';

interface Props {
  tier: Tier;
  layout: TierLayout;
}

/** A read-only tier whose albums open their screens. */
const TierRow = ({ tier, layout }: Props): ReactElement => {
  const { index, label, albums } = tier;
  const { t } = useTranslation();

  return (
    <View
      role="group"
      aria-label={t('lists.tier', { label })}
      style={styles.row}
    >
      <TierLabel label={label} tierIndex={index} width={layout.labelWidth} />
      <View style={styles.albums}>
        {albums.map(album => (
          <CoverButton key={album.id} album={album} size={layout.coverSize}>
            <CoverCaption title={album.title} />
          </CoverButton>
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

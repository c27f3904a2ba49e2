import type { Tier } from '@fullspin/contract/lists';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import Touchable from '../Touchable';
import CaptionedCover from './CaptionedCover';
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
  const navigation = useAppNavigation();

  return (
    <View
      role="group"
      aria-label={t('lists.tier', { label })}
      style={styles.row}
    >
      <TierLabel label={label} tierIndex={index} width={layout.labelWidth} />
      <View style={styles.albums}>
        {albums.map(album => (
          <Touchable
            key={album.id}
            onPress={() => navigation.navigate('Album', { albumId: album.id })}
          >
            <CaptionedCover album={album} size={layout.coverSize} />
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

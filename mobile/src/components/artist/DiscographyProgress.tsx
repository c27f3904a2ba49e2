import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { sumBy } from '../../utils/sumBy';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';

interface Props {
  albumCount: number;
  starsByAlbumId: Record<string, number>;
}

const DiscographyProgress = ({
  albumCount,
  starsByAlbumId,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatAverage } = useFormatters();
  const starValues = Object.values(starsByAlbumId);
  const ratedCount = starValues.length;
  const progressText = t('artist.progress', { ratedCount, albumCount });
  const average = formatAverage(
    sumBy(starValues, stars => stars),
    ratedCount,
  );

  return (
    <View style={styles.card}>
      <View style={styles.labels}>
        <AppText isBold>{progressText}</AppText>
        {ratedCount > 0 && (
          <View style={styles.average}>
            <AppText variant="secondary" color="secondary">
              {t('artist.average', { average })}
            </AppText>
            <Star
              color={COLORS.star}
              fill={COLORS.star}
              size={SIZES.smallIcon}
            />
          </View>
        )}
      </View>
      <ProgressBar
        label={t('artist.progressLabel')}
        value={ratedCount}
        maxValue={albumCount}
        color={ratedCount >= albumCount ? 'star' : 'accent'}
      />
    </View>
  );
};

export default memo(DiscographyProgress);

const styles = StyleSheet.create({
  card: {
    gap: SPACING.row,
    padding: SPACING.lg,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.well,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  average: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';

const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 2;

interface Props {
  histogram: number[];
}

const RatingHistogram = ({ histogram }: Props): ReactElement => {
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...histogram);
  return (
    <View style={styles.histogram}>
      {histogram.map((count, index) => {
        const stars = index + 1;
        const height = MIN_BAR_HEIGHT + (count / maxCount) * MAX_BAR_HEIGHT;
        return (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={`${t('common.stars', { count: stars })}: ${t('album.ratingCount', { count })}`}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                { height },
                count === maxCount && styles.peak,
              ]}
            />
            <AppText variant="time" color="secondary" isCentered>
              {stars}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

export default RatingHistogram;

const styles = StyleSheet.create({
  histogram: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
  },
  column: { flex: 1, gap: SPACING.xs },
  bar: { borderRadius: SPACING.xs, backgroundColor: COLORS.outline },
  peak: { backgroundColor: COLORS.star },
});

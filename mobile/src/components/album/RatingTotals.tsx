import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { isDeepEqual } from '../../utils/isDeepEqual';
import AppText from '../AppText';
import RatingHistogram from './RatingHistogram';

type Props = Pick<AlbumDetails, 'ratingSum' | 'ratingCount' | 'histogram'>;

const RatingTotals = ({
  ratingSum,
  ratingCount,
  histogram,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const average = useFormatters().formatAverage(ratingSum, ratingCount);
  const ratings = t('album.ratingCount', { count: ratingCount });

  return (
    <View style={styles.summary}>
      <View
        accessible
        role="group"
        aria-label={
          ratingCount > 0
            ? t('album.average', { average, ratings })
            : t('album.noRatings')
        }
        style={styles.average}
      >
        <AppText
          variant="wordmark"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {average}
        </AppText>
        <AppText
          variant="secondary"
          color="secondary"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {ratings}
        </AppText>
      </View>
      <RatingHistogram histogram={histogram} />
    </View>
  );
};

export default memo(RatingTotals, isDeepEqual);

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl },
  average: { minWidth: 80, alignItems: 'center' },
});

import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalWrites } from '../../hooks/useLocalWrites';
import { useTranslation } from '../../hooks/useTranslation';
import { albumsApi } from '../../redux/api/albums';
import { getQueryKey } from '../../redux/api/baseApi';
import { projectAlbumDetails } from '../../redux/outbox/albumProjections';
import AppText from '../AppText';
import RatingHistogram from './RatingHistogram';

interface Props {
  album: AlbumDetails;
}

/** The album's average and histogram, including the user's unsynced rating. */
const RatingSummary = ({ album }: Props): ReactElement => {
  const { t } = useTranslation();
  const localWrites = useLocalWrites({
    queryKey: getQueryKey(albumsApi.endpoints.getAlbum.name, album.id),
  });
  const { ratingSum, ratingCount, histogram } = projectAlbumDetails(
    album,
    localWrites,
  );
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

export default RatingSummary;

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl },
  average: { minWidth: 80, alignItems: 'center' },
});

import type { Album } from '@fullspin/contract/albums';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useAlbumHistory } from '../../hooks/useAlbumHistory';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useRateAlbum } from '../../hooks/useRateAlbum';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import StarInput from '../StarInput';
import ListensButton from './ListensButton';

interface Props {
  album: Album;
}

const OwnRatingCard = ({ album }: Props): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const rateAlbum = useRateAlbum();
  const { rating, logs } = useAlbumHistory(album.id);
  const currentStars = rating?.stars ?? null;
  const [latestLog] = logs;

  return (
    <View style={styles.card}>
      <View style={isCompact ? styles.compactRating : styles.rating}>
        <AppText aria-hidden isBold>
          {t('album.yourRating')}
        </AppText>
        <StarInput
          label={t('album.yourRating')}
          value={currentStars}
          onChange={stars => rateAlbum(album, currentStars, stars)}
        />
      </View>
      {latestLog && (
        <ListensButton
          albumId={album.id}
          listenCount={logs.length}
          latestDate={latestLog.listenedOn}
          isWaitingToSync={logs.some(log => log.isWaitingToSync)}
        />
      )}
    </View>
  );
};

export default memo(OwnRatingCard);

const styles = StyleSheet.create({
  card: { borderRadius: RADII.xl, backgroundColor: COLORS.well },
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  compactRating: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});

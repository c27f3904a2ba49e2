import type { Album } from '@fullspin/contract/albums';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useAlbumHistory } from '../../hooks/useAlbumHistory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useRateAlbum } from '../../hooks/useRateAlbum';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import WaitingLabel from '../log/WaitingLabel';
import StarInput from '../StarInput';
import Touchable from '../Touchable';

interface Props {
  album: Album;
}

const OwnRatingCard = ({ album }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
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
        <Touchable
          onPress={() =>
            navigation.navigate('AlbumListens', { albumId: album.id })
          }
          style={styles.listens}
        >
          <View style={styles.summary}>
            <AppText variant="secondary" color="secondary">
              {t('album.listenSummary', {
                count: logs.length,
                date: formatDate(latestLog.listenedOn),
              })}
            </AppText>
            {logs.some(log => log.isWaitingToSync) && <WaitingLabel />}
          </View>
          <ChevronRight color={COLORS.secondary} size={20} />
        </Touchable>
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
  listens: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: COLORS.control,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});

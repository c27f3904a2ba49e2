import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLogMenu } from '../../hooks/useLogMenu';
import { useTranslation } from '../../hooks/useTranslation';
import type { LocalLog } from '../../redux/outbox/projections';
import { joinDetails } from '../../utils/albums';
import AppText from '../AppText';
import WaitingLabel from '../log/WaitingLabel';
import ReviewText from '../review/ReviewText';
import RowMenuButton from '../RowMenuButton';
import Stars from '../Stars';

interface Props {
  log: LocalLog;
  /** The stars of the latest earlier listen that has any. */
  previousStars: number | null | undefined;
}

const ListenCard = ({ log, previousStars }: Props): ReactElement => {
  const { t } = useTranslation();
  const openLogMenu = useLogMenu();
  const date = useFormatters().formatDate(log.listenedOn);
  const { stars } = log;
  const starsChange =
    stars &&
    previousStars &&
    stars !== previousStars &&
    t(stars > previousStars ? 'album.starsUp' : 'album.starsDown', {
      stars: previousStars,
    });
  const details = joinDetails([
    starsChange,
    log.isRelisten && t('log.relisten'),
  ]);

  return (
    <View role="article" aria-label={date} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText isBold>{date}</AppText>
          <View style={styles.details}>
            {stars !== null && <Stars value={stars} />}
            {details !== '' && (
              <AppText variant="label" color="secondary">
                {details}
              </AppText>
            )}
            {log.isWaitingToSync && <WaitingLabel />}
          </View>
        </View>
        <RowMenuButton
          label={t('album.listenOptions', { date })}
          onPress={() => openLogMenu(log)}
        />
      </View>
      {log.review && <ReviewText review={log.review} />}
    </View>
  );
};

export default ListenCard;

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.control,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});

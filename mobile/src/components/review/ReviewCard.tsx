import type { Album } from '@fullspin/contract/albums';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { LocalReview } from '../../redux/outbox/albumProjections';
import { isDeepEqual } from '../../utils/isDeepEqual';
import AppText from '../AppText';
import Avatar from '../Avatar';
import WaitingLabel from '../log/WaitingLabel';
import RowMenuButton from '../RowMenuButton';
import Stars from '../Stars';
import Touchable from '../Touchable';
import LikeButton from './LikeButton';
import ReviewText from './ReviewText';
import { useReviewMenu } from './useReviewMenu';

const AVATAR_SIZE = 38;

interface Props {
  album: Album;
  review: LocalReview;
}

const ReviewCard = ({ album, review }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAge } = useFormatters();
  const openMenu = useReviewMenu(album, review);
  const { id: userId, handle } = review.author;

  return (
    <View
      role="article"
      aria-label={t('album.reviewBy', { handle })}
      style={styles.card}
    >
      <View style={styles.header}>
        <Touchable
          onPress={() => navigation.navigate('User', { userId })}
          style={styles.author}
        >
          <Avatar user={review.author} size={AVATAR_SIZE} />
          <View style={styles.name}>
            <AppText numberOfLines={1} isBold>
              {handle}
            </AppText>
            {review.stars !== null && <Stars value={review.stars} />}
          </View>
        </Touchable>
        {/* A review without a log was imported with no date, and `createdAt` is only the time of the import. */}
        {review.logId !== null && (
          <AppText variant="time" color="secondary">
            {formatAge(review.createdAt)}
          </AppText>
        )}
        <RowMenuButton
          label={t('album.reviewOptions', { handle })}
          onPress={openMenu}
        />
      </View>
      <ReviewText review={review} />
      <View style={styles.footer}>
        {!review.isLocalOnly && (
          <LikeButton
            reviewId={review.id}
            isLiked={review.isLiked}
            likeCount={review.likeCount}
          />
        )}
        {review.isWaitingToSync && <WaitingLabel />}
      </View>
    </View>
  );
};

export default memo(ReviewCard, isDeepEqual);

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    marginBottom: SPACING.xs,
  },
  author: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.row,
  },
  name: { flex: 1, alignItems: 'flex-start' },
  footer: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});

import type { LogActivity } from '@fullspin/contract/feed';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTranslation } from '../../hooks/useTranslation';
import { formatAlbumCredit } from '../../utils/albums';
import AppText from '../AppText';
import Cover from '../Cover';
import IconButton from '../IconButton';
import BookmarkButton from '../listenLater/BookmarkButton';
import LikeButton from '../review/LikeButton';
import ReviewText from '../review/ReviewText';
import Stars from '../Stars';
import Touchable from '../Touchable';

const COVER_WIDTH_RATIO = 0.38;
const STAR_SIZE = 19;
/** A longer review would run far below the cover, so it takes the card's full width. */
const SHORT_REVIEW_MAX_LENGTH = 140;

interface Props {
  activity: LogActivity;
}

const LogActivityBody = ({ activity }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width } = useSafeAreaFrame();
  const isCompact = useIsCompact();
  const { album, stars, review } = activity.log;
  const isReviewBesideCover =
    !isCompact && (review?.body.length ?? 0) <= SHORT_REVIEW_MAX_LENGTH;

  const openAlbum = (): void =>
    navigation.navigate('Album', { albumId: album.id });
  // A story carries the sharer's handle, so it omits the other user's stars and review.
  const openStory = (): void =>
    navigation.navigate('Story', {
      subject: { type: 'album', album, stars: null, review: null },
    });

  return (
    <>
      <View style={styles.body}>
        <Touchable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={openAlbum}
        >
          <Cover
            album={album}
            size={Math.round(width * COVER_WIDTH_RATIO)}
            radius={RADII.md}
          />
        </Touchable>
        <View style={styles.details}>
          <Touchable onPress={openAlbum} style={styles.album}>
            <AppText variant="title" numberOfLines={3}>
              {album.title}
            </AppText>
            <AppText variant="secondary" color="secondary" numberOfLines={2}>
              {formatAlbumCredit(album)}
            </AppText>
          </Touchable>
          {stars !== null && <Stars value={stars} size={STAR_SIZE} />}
          {review && isReviewBesideCover && <ReviewText review={review} />}
        </View>
      </View>
      {review && !isReviewBesideCover && (
        <View style={styles.fullWidthReview}>
          <ReviewText review={review} />
        </View>
      )}
      <View style={styles.actions}>
        {review && (
          <View style={styles.like}>
            <LikeButton
              reviewId={review.id}
              isLiked={activity.isLiked}
              likeCount={review.likeCount}
            />
          </View>
        )}
        <IconButton
          icon={Share}
          label={t('feed.shareAlbum', { title: album.title })}
          onPress={openStory}
        />
        <View style={styles.bookmark}>
          <BookmarkButton album={album} />
        </View>
      </View>
    </>
  );
};

export default LogActivityBody;

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.row,
  },
  details: { flex: 1, gap: SPACING.xs },
  album: { minHeight: SIZES.touchTarget, gap: SPACING.xxs },
  fullWidthReview: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.row },
  actions: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  like: { paddingLeft: SPACING.md },
  bookmark: { marginLeft: 'auto' },
});

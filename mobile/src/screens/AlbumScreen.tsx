import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import AlbumHeaderButtons from '../components/album/AlbumHeaderButtons';
import AlbumOverview from '../components/album/AlbumOverview';
import FollowedRatings from '../components/album/FollowedRatings';
import ReviewSortButton from '../components/album/ReviewSortButton';
import { useAlbum } from '../components/album/useAlbum';
import { useAlbumReviews } from '../components/album/useAlbumReviews';
import AppText from '../components/AppText';
import DeferredContent from '../components/DeferredContent';
import PagedList from '../components/PagedList';
import ResourceFallback from '../components/ResourceFallback';
import ReviewCard from '../components/review/ReviewCard';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import { SPACING } from '../constants/theme';
import { useAppDispatch } from '../hooks/useAppStore';
import { useTranslation } from '../hooks/useTranslation';
import { baseApi } from '../redux/api/baseApi';
import type { ReviewSort } from '../redux/api/reviews';
import type { LocalReview } from '../redux/outbox/albumProjections';
import type { StackScreenProps } from '../types/navigation';

const AlbumScreen = ({ route }: StackScreenProps<'Album'>): ReactElement => {
  const { albumId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sort, setSort] = useState<ReviewSort>('popular');
  const { album, ...details } = useAlbum(albumId);
  const reviews = useAlbumReviews(albumId, sort);
  const renderReview = useCallback(
    ({ item }: { item: LocalReview }) =>
      album ? <ReviewCard album={album} review={item} /> : null,
    [album],
  );

  if (!album) {
    return (
      <Screen>
        <ResourceFallback resource={details} />
      </Screen>
    );
  }

  const refetch = (): Promise<unknown> => {
    dispatch(baseApi.util.invalidateTags([{ type: 'Album', id: albumId }]));
    return reviews.refetch();
  };
  // Until the totals have loaded, the list shows their spinner or error in place of the reviews.
  const hasDetails = details.data !== undefined;

  return (
    <Screen right={<AlbumHeaderButtons album={album} />}>
      <PagedList
        resource={{ ...(hasDetails ? reviews : details), refetch }}
        items={hasDetails ? reviews.data : undefined}
        keyExtractor={({ id, logId }) => logId ?? id}
        renderItem={renderReview}
        firstFrameItemCount={0}
        errorTitle={t(
          hasDetails ? 'album.reviewsLoadFailed' : 'album.ratingsLoadFailed',
        )}
        ListHeaderComponent={
          <>
            <AlbumOverview album={album} details={details.data} />
            <DeferredContent>
              <FollowedRatings albumId={albumId} />
              {hasDetails && (
                <SectionTitle
                  title={t('album.reviews')}
                  right={
                    reviews.data?.length !== 0 && (
                      <ReviewSortButton value={sort} onChange={setSort} />
                    )
                  }
                />
              )}
            </DeferredContent>
          </>
        }
        emptyState={
          <AppText color="secondary" style={styles.emptyText}>
            {t('album.noReviews')}
          </AppText>
        }
      />
    </Screen>
  );
};

export default AlbumScreen;

const styles = StyleSheet.create({
  emptyText: { paddingHorizontal: SPACING.lg },
});

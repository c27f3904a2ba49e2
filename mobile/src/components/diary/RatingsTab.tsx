import type { RatedAlbum } from '@fullspin/contract/ratedAlbums';
import type { ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { RatingFilter } from '../../redux/api/diary';
import { matchesRatingFilter } from '../../redux/outbox/ratingProjections';
import { preferencesChanged } from '../../redux/preferences';
import Button from '../Button';
import CoverTile, { GRID_COLUMN_COUNT } from '../CoverTile';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import DiaryEmptyState from './DiaryEmptyState';
import RatedAlbumRow from './RatedAlbumRow';
import RatingFilterChips from './RatingFilterChips';
import RatingsHeader from './RatingsHeader';
import { useRatedAlbums } from './useRatedAlbums';

const getRatingKey = ({ album }: RatedAlbum): string => album.id;
const renderRow: ListRenderItem<RatedAlbum> = ({ item }) => (
  <RatedAlbumRow rating={item} />
);
const renderTile: ListRenderItem<RatedAlbum> = ({ item }) => (
  <CoverTile album={item.album} stars={item.stars} />
);

interface Props {
  filter: RatingFilter;
  onChangeFilter: (filter: RatingFilter) => void;
}

const RatingsTab = ({ filter, onChangeFilter }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isGrid = useAppSelector(state => state.preferences.isRatingsGrid);
  const { resource, ratings, groups } = useRatedAlbums(filter);
  const isFiltered =
    filter.stars !== null || filter.genre !== null || filter.decade !== null;
  const hasNoRatings =
    !isFiltered && ratings.length === 0 && groups?.length === 0;
  const clearFilters = (): void =>
    onChangeFilter({ ...filter, stars: null, genre: null, decade: null });

  return (
    <>
      {!hasNoRatings && (
        <RatingFilterChips
          filter={filter}
          onChange={onChangeFilter}
          groups={groups ?? []}
        />
      )}
      <PagedList
        key={JSON.stringify([filter, isGrid])}
        testID="diary-ratings"
        resource={resource}
        items={ratings}
        keyExtractor={getRatingKey}
        renderItem={isGrid ? renderTile : renderRow}
        numColumns={isGrid ? GRID_COLUMN_COUNT : 1}
        ListHeaderComponent={
          ratings.length > 0 ? (
            <RatingsHeader
              groups={groups?.filter(group =>
                matchesRatingFilter(group, filter),
              )}
              isGrid={isGrid}
              onToggleGrid={() =>
                dispatch(preferencesChanged({ isRatingsGrid: !isGrid }))
              }
            />
          ) : null
        }
        emptyState={
          isFiltered ? (
            <EmptyState
              icon={SearchX}
              title={t('diary.ratings.noMatchesTitle')}
            >
              <Button
                label={t('diary.ratings.clearFilters')}
                variant="secondary"
                onPress={clearFilters}
              />
            </EmptyState>
          ) : (
            <DiaryEmptyState
              icon={Star}
              title={t('diary.ratings.emptyTitle')}
              message={t('diary.ratings.emptyMessage')}
            />
          )
        }
      />
    </>
  );
};

export default RatingsTab;

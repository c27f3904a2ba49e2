import type { Album } from '@fullspin/contract/albums';
import { type ReactElement, useEffect, useState } from 'react';
import {
  type NativeScrollEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { SortStrategyFactory } from 'react-native-sortables';

import { CHROME_MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePagedResource } from '../../hooks/usePagedResource';
import { useTranslation } from '../../hooks/useTranslation';
import { artistsApi } from '../../redux/api/artists';
import AppText from '../AppText';
import Cover from '../Cover';
import InlineRetry from '../InlineRetry';
import LoadingState from '../LoadingState';
import AlbumSortGrid from './AlbumSortGrid';
import CoverCaption, { CAPTION_HEIGHT } from './CoverCaption';
import SortableButton from './SortableButton';

const COVER_SIZE = 72;
/** A sortable grid is not virtualized, so albums are mounted in batches as the pool scrolls. */
const BATCH_SIZE = 20;

const keepOrder: SortStrategyFactory = () => () => {
  'worklet';
  return undefined;
};

interface Props {
  artistId: string;
  rankedAlbums: Album[];
  onPress: (album: Album) => void;
  onDrop: (album: Album) => void;
}

/** The artist's albums that are in no tier, in one scrolling line. */
const AlbumPool = ({
  artistId,
  rankedAlbums,
  onPress,
  onDrop,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { fontScale } = useWindowDimensions();
  const [mountedCount, setMountedCount] = useState(BATCH_SIZE);
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    usePagedResource(artistsApi.endpoints.getArtistAlbums, artistId);

  const rankedIds = new Set(rankedAlbums.map(album => album.id));
  const albums = (data ?? [])
    .filter(album => !rankedIds.has(album.id))
    .slice(0, mountedCount);

  const isNextPageNeeded = hasNextPage && albums.length < mountedCount;
  useEffect(() => {
    if (isNextPageNeeded && !isFetching && !error) {
      fetchNextPage();
    }
  }, [isNextPageNeeded, isFetching, error, fetchNextPage]);

  const mountNextBatch = (event: NativeScrollEvent): void => {
    const { contentOffset, contentSize, layoutMeasurement } = event;
    if (contentOffset.x + layoutMeasurement.width * 2 > contentSize.width) {
      const laidOutCount = Math.floor(
        contentSize.width / (COVER_SIZE + SPACING.sm),
      );
      setMountedCount(laidOutCount + BATCH_SIZE);
    }
  };

  const rowHeight =
    COVER_SIZE + CAPTION_HEIGHT * Math.min(fontScale, CHROME_MAX_FONT_SCALE);
  const isIncomplete = data === undefined || isNextPageNeeded;
  return (
    <View>
      {albums.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          onScroll={event => mountNextBatch(event.nativeEvent)}
          scrollEventThrottle={16}
          contentContainerStyle={styles.padded}
        >
          <AlbumSortGrid
            data={albums}
            rows={1}
            rowHeight={rowHeight}
            columnGap={SPACING.sm}
            strategy={keepOrder}
            dropAnimationDuration={0}
            autoScrollDirection="horizontal"
            onDrop={album => onDrop(album)}
            renderItem={({ item: album }) => (
              <SortableButton
                label={album.title}
                onPress={() => onPress(album)}
                style={styles.album}
              >
                <Cover album={album} size={COVER_SIZE} />
                <CoverCaption title={album.title} />
              </SortableButton>
            )}
          />
        </ScrollView>
      )}
      <View style={[styles.padded, albums.length === 0 && styles.empty]}>
        {isIncomplete && error && (
          <InlineRetry
            message={getErrorMessage(error)}
            isLoading={isFetching}
            onRetry={refetch}
          />
        )}
        {isIncomplete && !error && albums.length === 0 && <LoadingState />}
        {!isIncomplete && albums.length === 0 && (
          <AppText>{t('lists.poolEmpty')}</AppText>
        )}
      </View>
    </View>
  );
};

export default AlbumPool;

const styles = StyleSheet.create({
  album: { width: COVER_SIZE },
  padded: { paddingHorizontal: SPACING.lg },
  empty: { paddingBottom: SPACING.md },
});

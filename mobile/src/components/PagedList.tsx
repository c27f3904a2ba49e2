import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { RefreshControl } from 'react-native';

import { isUnreachableError } from '../api/apiError';
import { COLORS } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useHasPainted } from '../hooks/useHasPainted';
import {
  type Pagination,
  useNextPageRequest,
} from '../hooks/useNextPageRequest';
import { useRefresh } from '../hooks/useRefresh';
import type { Resource } from '../hooks/useResource';
import ResourceFallback from './ResourceFallback';

// By default FlashList anchors the first visible row, which would hide a row added above it.
const NO_SCROLL_ANCHORING = { disabled: true };
/** How far beyond the viewport rows are mounted, in points. */
const DRAW_DISTANCE = 250;
/** By default, the extra rows of one fast scroll stay mounted for good. */
const MAX_SPARE_ROW_COUNT = 12;
// By default FlashList fills the first screenful two rows at a time, with a layout pass for each pair.
const FIRST_LAYOUT_PROPS = { initialDrawBatchSize: 8 };

interface Props<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  resource: Pagination & Pick<Resource<unknown>, 'data' | 'refetch'>;
  /** The rows to show: `resource.data`, or what the screen derives from it. */
  items: Item[] | undefined;
  keyExtractor: (item: Item) => string;
  /** Shown only after a successful load with no rows. */
  emptyState: ReactNode;
  errorTitle?: string;
  /** Shown after the last page. */
  footer?: ReactNode;
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey?: string;
  /** The other rows mount after the first frame, so that a screen starts to open sooner. */
  firstFrameItemCount?: number;
}

/** A virtualized list with paging, pull-to-refresh, and loading, error and empty states. */
const PagedList = <Item,>({
  resource,
  items = [],
  emptyState,
  errorTitle,
  footer,
  scrollResetKey,
  firstFrameItemCount = 3,
  ...listProps
}: Props<Item>): ReactElement => {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useBottomInset();
  const { isRefreshing, refresh } = useRefresh(resource.refetch);
  useScrollToTop(listRef);
  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollResetKey]);

  const requestNextPage = useNextPageRequest(resource);
  const { error, hasNextPage, fetchNextPage } = resource;

  const hasPainted = useHasPainted();
  const hasPaintedViewport = useHasPainted(hasPainted);
  const isTruncated = !hasPainted && items.length >= firstFrameItemCount;

  const renderFooter = (): ReactNode => {
    if (isTruncated) {
      return null;
    }
    if (
      resource.data === undefined ||
      (items.length === 0 && error && !isUnreachableError(error))
    ) {
      return <ResourceFallback resource={resource} errorTitle={errorTitle} />;
    }
    if (hasNextPage) {
      // An idle list has no spinner, which would keep animating out of view.
      return (
        (resource.isFetching || error) && (
          <ResourceFallback
            resource={{ error, refetch: async () => fetchNextPage?.() }}
            errorTitle={errorTitle}
          />
        )
      );
    }
    return (
      <>
        {items.length === 0 && emptyState}
        {footer}
      </>
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={isTruncated ? items.slice(0, firstFrameItemCount) : items}
      drawDistance={hasPaintedViewport ? DRAW_DISTANCE : 0}
      maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
      overrideProps={FIRST_LAYOUT_PROPS}
      onEndReached={isTruncated ? undefined : requestNextPage}
      onEndReachedThreshold={1.5}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={COLORS.text}
        />
      }
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
      ListFooterComponent={<>{renderFooter()}</>}
      {...listProps}
    />
  );
};

export default PagedList;

import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isDeepEqual } from '../utils/isDeepEqual';
import { sortItems } from '../utils/listenLaterView';
import { getListenLater, LISTEN_LATER_QUERY_KEY } from './api/listenLater';
import { createWritesSelector } from './outbox/localWrites';
import type { Write } from './outbox/outboxSlice';
import type { RootState } from './types';

/** Applies `writes` to `items` by the server's rules, and indexes the result by album id. */
export const projectListenLater = (
  items: ListenLaterItem[],
  writes: Write[],
): Map<string, ListenLaterItem> => {
  const itemsByAlbumId = new Map(items.map(item => [item.album.id, item]));
  for (const { operation } of writes) {
    if (!('item' in operation)) {
      continue;
    }
    const { type, item } = operation;
    const { album, note, addedAt } = itemsByAlbumId.get(item.album.id) ?? item;
    if (type === 'removeListenLater') {
      itemsByAlbumId.delete(album.id);
    } else {
      itemsByAlbumId.set(album.id, {
        album,
        note: type === 'setListenLaterNote' ? item.note : (item.note ?? note),
        addedAt: item.addedAt < addedAt ? item.addedAt : addedAt,
      });
    }
  }
  return itemsByAlbumId;
};

const selectQueryResult = getListenLater.select();

const selectServerItems = (state: RootState): ListenLaterItem[] | undefined =>
  selectQueryResult(state).data ??
  (state.offlineCache[LISTEN_LATER_QUERY_KEY]?.data as
    ListenLaterItem[] | undefined);

const selectItemWrites = createWritesSelector(
  state => state.offlineCache[LISTEN_LATER_QUERY_KEY]?.syncedCount ?? 0,
  operation => 'item' in operation,
);

// Memoized once for all subscribers, so that each bookmark costs one map lookup.
const selectItemsByAlbumId = createSelector(
  [selectServerItems, selectItemWrites],
  (serverItems, writes) => projectListenLater(serverItems ?? [], writes),
);

export const selectListenLaterItem = (
  state: RootState,
  albumId: string,
): ListenLaterItem | undefined => selectItemsByAlbumId(state).get(albumId);

export const selectIsBookmarked = (
  state: RootState,
  albumId: string,
): boolean => selectItemsByAlbumId(state).has(albumId);

/** Returns the whole list with the user's unsent changes, newest first. It keeps its identity while its items are equal. */
export const selectListenLaterItems = createSelector(
  [selectItemsByAlbumId],
  itemsByAlbumId => sortItems([...itemsByAlbumId.values()], 'newest'),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isDeepEqual } },
);

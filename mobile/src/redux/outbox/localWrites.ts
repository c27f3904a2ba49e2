import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RootState } from '../types';
import { getOperationAlbum, type Operation } from './operations';
import { getWritesSince, type OutboxState, type Write } from './outboxSlice';

/** Returns the outbox's `syncedCount` at the time that the response of `queryKey` was requested. */
export const selectResponseSyncedCount = (
  { offlineCache, outbox }: RootState,
  queryKey: string,
): number => offlineCache[queryKey]?.syncedCount ?? outbox.syncedCount;

/**
 * Creates a selector of the writes since `selectSyncedCount` that match `includesOperation`.
 * Its result keeps its identity across other writes.
 */
export const createWritesSelector = (
  selectSyncedCount: (state: RootState) => number,
  includesOperation: (operation: Operation) => boolean,
): ((state: RootState) => Write[]) =>
  createSelector(
    [(state: RootState) => state.outbox, selectSyncedCount],
    (outbox, syncedCount) =>
      getWritesSince(outbox, syncedCount).filter(({ operation }) =>
        includesOperation(operation),
      ),
    {
      memoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );

/** Returns the albums that have a pending log or rating write, in the order of sending. */
export const getPendingAlbumIds = ({ queue }: OutboxState): string[] => [
  ...new Set(
    queue.flatMap(({ operation, status }) =>
      status === 'pending' &&
      ('log' in operation || 'ratingChange' in operation)
        ? getOperationAlbum(operation).id
        : [],
    ),
  ),
];

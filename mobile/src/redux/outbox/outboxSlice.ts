import {
  createSelector,
  createSlice,
  current,
  lruMemoize,
  nanoid,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { ApiError } from '../../api/apiError';
import { sumBy } from '../../utils/sumBy';
import { isSupersededBy, resolveDependentWrites } from './dependentWrites';
import type { AlbumOperation, Operation } from './operations';

const MAX_SYNCED_WRITE_COUNT = 200;
/** In UTF-16 code units. The slice is stored as one value on each change, so it must stay small. */
const MAX_SYNCED_WRITES_SIZE = 500_000;

export interface Write {
  id: string;
  operation: Operation;
  status: 'pending' | 'rejected' | 'synced';
  /** The last failure: transient if the write is pending, final if it is rejected. */
  error?: ApiError;
}

export interface AlbumWrite extends Write {
  operation: AlbumOperation;
}

interface SyncedWrite extends Write {
  /** The serialized length of `operation`. */
  size: number;
}

export interface OutboxState {
  /** Pending and rejected writes, oldest first. */
  queue: Write[];
  /** The latest synced writes, oldest first. They are applied to responses that predate them. */
  synced: SyncedWrite[];
  /** The number of writes ever synced. */
  syncedCount: number;
}

const initialState: OutboxState = { queue: [], synced: [], syncedCount: 0 };

const trimSyncedWrites = (writes: SyncedWrite[]): SyncedWrite[] => {
  const retained = writes.slice(-MAX_SYNCED_WRITE_COUNT);
  let totalSize = sumBy(retained, ({ size }) => size);
  while (totalSize > MAX_SYNCED_WRITES_SIZE) {
    totalSize -= retained.shift()?.size ?? totalSize;
  }
  return retained;
};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writeQueued: {
      prepare: (operation: Operation) => ({
        payload: { id: nanoid(), operation, status: 'pending' as const },
      }),
      reducer: (state, { payload }: PayloadAction<Write>) => {
        // Retrying a superseded write would undo the newer one.
        const retained = current(state).queue.filter(
          write =>
            write.status === 'pending' || !isSupersededBy(write, payload),
        );
        state.queue = [...retained, payload];
      },
    },
    writeSynced: (state, { payload: writeId }: PayloadAction<string>) => {
      const { queue, synced } = current(state);
      const operation = queue.find(({ id }) => id === writeId)?.operation;
      if (operation) {
        const size = JSON.stringify(operation).length;
        state.queue = queue.filter(({ id }) => id !== writeId);
        state.synced = trimSyncedWrites([
          ...synced,
          { id: writeId, operation, status: 'synced', size },
        ]);
        state.syncedCount += 1;
      }
    },
    writeFailed: (
      state,
      {
        payload,
      }: PayloadAction<{ writeId: string; error: ApiError; isFinal: boolean }>,
    ) => {
      const write = state.queue.find(({ id }) => id === payload.writeId);
      if (write) {
        write.error = payload.error;
        write.status = payload.isFinal ? 'rejected' : 'pending';
      }
      if (write?.status === 'rejected') {
        state.queue = resolveDependentWrites(state.queue, write);
      }
    },
    writeRetried: (state, { payload: writeId }: PayloadAction<string>) => {
      const write = state.queue.find(({ id }) => id === writeId);
      if (write) {
        write.error = undefined;
        write.status = 'pending';
      }
    },
    writeDiscarded: (state, { payload: writeId }: PayloadAction<string>) => {
      state.queue = state.queue.filter(({ id }) => id !== writeId);
    },
  },
  selectors: { selectQueuedWrites: state => state.queue },
});

export const {
  writeQueued,
  writeSynced,
  writeFailed,
  writeRetried,
  writeDiscarded,
} = outboxSlice.actions;
export const { selectQueuedWrites } = outboxSlice.selectors;

/** Excludes messages, which their chat shows. The result keeps its identity across other writes. */
export const selectRejectedWrites = createSelector(
  selectQueuedWrites,
  writes =>
    writes.filter(
      (write): write is AlbumWrite =>
        write.status === 'rejected' && write.operation.type !== 'sendMessage',
    ),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** Returns, oldest first, the writes that may be missing from a response requested at `syncedCount`. */
export const getWritesSince = (
  outbox: OutboxState,
  syncedCount: number,
): Write[] => {
  const missingCount = outbox.syncedCount - syncedCount;
  return [
    ...(missingCount > 0 ? outbox.synced.slice(-missingCount) : []),
    ...outbox.queue.filter(({ status }) => status === 'pending'),
  ];
};

import {
  createSelector,
  createSlice,
  nanoid,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { ApiError } from '../../api/apiError';
import type { Operation } from './operations';

const MAX_SYNCED_WRITE_COUNT = 200;

export interface Write {
  id: string;
  operation: Operation;
  status: 'pending' | 'rejected' | 'synced';
  /** The last failure: transient if the write is pending, final if it is rejected. */
  error?: ApiError;
}

export interface OutboxState {
  /** Pending and rejected writes, oldest first. */
  queue: Write[];
  /** The latest synced writes, oldest first. They are applied to responses that predate them. */
  synced: Write[];
  /** The number of writes ever synced. */
  syncedCount: number;
}

const initialState: OutboxState = { queue: [], synced: [], syncedCount: 0 };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writeQueued: {
      prepare: (operation: Operation) => ({
        payload: { id: nanoid(), operation, status: 'pending' as const },
      }),
      reducer: (state, { payload }: PayloadAction<Write>) => {
        state.queue.push(payload);
      },
    },
    writeSynced: (state, { payload: writeId }: PayloadAction<string>) => {
      const write = state.queue.find(({ id }) => id === writeId);
      if (write) {
        state.queue = state.queue.filter(({ id }) => id !== writeId);
        state.synced.push({
          id: writeId,
          operation: write.operation,
          status: 'synced',
        });
        state.synced = state.synced.slice(-MAX_SYNCED_WRITE_COUNT);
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

export const selectRejectedWrites = createSelector(selectQueuedWrites, writes =>
  writes.filter(({ status }) => status === 'rejected'),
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

import {
  createSlice,
  type PayloadAction,
  prepareAutoBatched,
} from '@reduxjs/toolkit';

import type { LogFormValues, LogSubject } from '../utils/logForm';
import { getRecordKey } from './outbox/operations';
import { writeQueued } from './outbox/outboxSlice';

/** The fields that the user has set. The others follow the latest known data. */
export type Draft = Partial<LogFormValues>;

interface DraftChange {
  draftKey: string;
  changes: Draft;
}

/** A new log's draft belongs to its album. An edit's draft has the record key of what it edits. */
export const getDraftKey = (subject: LogSubject): string => {
  switch (subject.type) {
    case 'newLog':
      return subject.rejectedLogId
        ? `log/${subject.rejectedLogId}`
        : `album/${subject.album.id}`;
    case 'log':
      return `log/${subject.log.id}`;
    case 'review':
      return `review/${subject.review.id}`;
  }
};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    // The form holds its own values, so a keystroke or a star need not wait for the store's subscribers.
    draftChanged: {
      prepare: prepareAutoBatched<DraftChange>(),
      reducer: (state, { payload }: PayloadAction<DraftChange>) => {
        state[payload.draftKey] = {
          ...state[payload.draftKey],
          ...payload.changes,
        };
      },
    },
    draftCleared: (state, { payload: draftKey }: PayloadAction<string>) => {
      delete state[draftKey];
    },
  },
  extraReducers: builder =>
    builder.addCase(writeQueued, (state, { payload: { operation } }) => {
      if (operation.type === 'deleteLog' || operation.type === 'deleteReview') {
        delete state[getRecordKey(operation)];
      }
    }),
});

export const { draftChanged, draftCleared } = draftsSlice.actions;

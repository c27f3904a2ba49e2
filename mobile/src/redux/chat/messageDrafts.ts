import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The composer's text by thread id. */
export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: {} as Record<string, string>,
  reducers: {
    messageDraftChanged: (
      drafts,
      {
        payload: { threadId, text },
      }: PayloadAction<{ threadId: string; text: string }>,
    ) => {
      if (text === '') {
        delete drafts[threadId];
      } else {
        drafts[threadId] = text;
      }
    },
  },
});

export const { messageDraftChanged } = messageDraftsSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const storageHealthSlice = createSlice({
  name: 'storageHealth',
  initialState: { isWritable: true },
  reducers: {
    storageWriteSettled: (
      state,
      { payload: isWritable }: PayloadAction<boolean>,
    ) => {
      state.isWritable = isWritable;
    },
  },
  selectors: { selectIsStorageWritable: state => state.isWritable },
});

export const { storageWriteSettled } = storageHealthSlice.actions;
export const { selectIsStorageWritable } = storageHealthSlice.selectors;

import type { Language } from '@fullspin/contract/languages';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of this device, shared by all accounts. */
interface PreferencesState {
  /** Null follows the device's language. */
  language: Language | null;
  isRatingsGrid: boolean;
}

const initialState: PreferencesState = { language: null, isRatingsGrid: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<PreferencesState>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

import type { Language } from '@fullspin/contract/languages';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of this device, shared by all accounts. */
interface PreferencesState {
  /** Null follows the device's language. */
  language: Language | null;
}

const initialState: PreferencesState = { language: null };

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

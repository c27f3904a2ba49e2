import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { createConnectivity } from './connectivity';
import { filePicker } from './filePicker';
import { photoLibrary } from './photoLibrary';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';
import type { Device } from './types';

export const createPhoneDevice = (apiUrl: string): Device => ({
  apiUrl,
  tokenStore,
  connectivity: createConnectivity(),
  photoLibrary,
  filePicker,
  shareSheet,
  SheetTextInput: BottomSheetTextInput,
});

import type { Device } from '@fullspin/mobile/src/device/types';
import { TextInput } from 'react-native';

import { connectivity } from './connectivity';
import { filePicker } from './filePicker';
import { photoLibrary } from './photoLibrary';
import { pushGateway } from './pushGateway';
import { shareSheet } from './shareSheet';
import { loadStoryFonts } from './storyFonts';
import { tokenStore } from './tokenStore';

export const browserDevice: Device = {
  apiUrl: `${window.location.origin}/api`,
  tokenStore,
  connectivity,
  photoLibrary,
  filePicker,
  shareSheet,
  pushGateway,
  loadStoryFonts,
  // BottomSheetTextInput throws on blur under react-native-web.
  SheetTextInput: TextInput,
  // Otherwise a covered screen is `display: none`, and its FlashList mounts every row.
  stackScreenOptions: {
    presentation: 'transparentModal',
    contentStyle: { backgroundColor: '#000' },
  },
};

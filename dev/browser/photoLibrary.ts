import type { PhotoLibrary } from '@fullspin/mobile/src/device/types';

import { downloadImage } from './downloads';
import { openFileDialog } from './filePicker';
import { STORAGE_KEYS } from './storageKeys';

export const photoLibrary: PhotoLibrary = {
  pickPhoto: async () =>
    localStorage.getItem(STORAGE_KEYS.photoDeniedSwitch)
      ? { status: 'denied' }
      : openFileDialog('image/*'),
  saveImage: async image => {
    if (localStorage.getItem(STORAGE_KEYS.mediaDeniedSwitch)) {
      return 'denied';
    }
    downloadImage(image);
    return 'saved';
  },
};

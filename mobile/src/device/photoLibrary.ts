import {
  CameraRoll,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { writeOutgoingImage } from './outgoingFiles';
import { createPickResult } from './pickResult';
import type { PhotoLibrary } from './types';

const PHOTO_MAX_PIXELS = 1600;
/** From Android 10, adding an image to MediaStore needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const requestSavePermission = async (): Promise<boolean> => {
  if (Platform.OS === 'android') {
    return (
      Platform.Version >= SCOPED_STORAGE_API_LEVEL ||
      (await PermissionsAndroid.request(
        'android.permission.WRITE_EXTERNAL_STORAGE',
      )) === 'granted'
    );
  }
  // saveAsset reads the new asset back, so with add-only access it saves and then rejects.
  const status = await iosRequestReadWriteGalleryPermission();
  return status === 'granted' || status === 'limited';
};

export const photoLibrary: PhotoLibrary = {
  pickPhoto: async () => {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      // Converts HEIC, which the API cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
      quality: 0.9,
      maxWidth: PHOTO_MAX_PIXELS,
      maxHeight: PHOTO_MAX_PIXELS,
    });
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (response.errorCode === 'permission') {
      return { status: 'denied' };
    }
    const { uri, fileName, type, fileSize } = response.assets?.[0] ?? {};
    if (!uri) {
      throw new Error(
        `launchImageLibrary returned no image: ${response.errorMessage ?? response.errorCode}`,
      );
    }
    return createPickResult({ uri, name: fileName, type, size: fileSize });
  },

  saveImage: async image => {
    if (!(await requestSavePermission())) {
      return 'denied';
    }
    await CameraRoll.saveAsset(await writeOutgoingImage(image), {
      type: 'photo',
    });
    return 'saved';
  },
};

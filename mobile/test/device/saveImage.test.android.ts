import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';

import { photoLibrary } from '../../src/device/photoLibrary';

const saveImageWith = (apiLevel, permissionResult) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permissionResult);
  return photoLibrary.saveImage({ fileName: 'story.png', base64: 'AAAA' });
};

test('API level 29 saves without a permission request', async () => {
  expect(await saveImageWith(29, 'denied')).toBe('saved');
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});

test('API level 28 saves once storage access is granted', async () => {
  expect(await saveImageWith(28, 'granted')).toBe('saved');
  expect(PermissionsAndroid.request).toHaveBeenCalledWith(
    'android.permission.WRITE_EXTERNAL_STORAGE',
  );
});

test.each(['denied', 'never_ask_again'])(
  'API level 28 saves nothing after the result %s',
  async result => {
    expect(await saveImageWith(28, result)).toBe('denied');
    expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
  },
);

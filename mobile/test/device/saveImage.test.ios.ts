import {
  CameraRoll,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';

import { photoLibrary } from '../../src/device/photoLibrary';

const saveImageWith = status => {
  iosRequestReadWriteGalleryPermission.mockResolvedValueOnce(status);
  return photoLibrary.saveImage({ fileName: 'story.png', base64: 'AAAA' });
};

test.each(['granted', 'limited'])('%s access saves the file', async status => {
  expect(await saveImageWith(status)).toBe('saved');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(
    'file:///caches/outgoing/story.png',
    { type: 'photo' },
  );
});

test.each(['denied', 'unavailable'])(
  '%s access saves nothing',
  async status => {
    expect(await saveImageWith(status)).toBe('denied');
    expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
  },
);

test('a failed save rejects', async () => {
  CameraRoll.saveAsset.mockRejectedValueOnce(new Error('disk full'));

  await expect(saveImageWith('granted')).rejects.toThrow('disk full');
});

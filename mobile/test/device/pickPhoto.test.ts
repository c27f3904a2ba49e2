import { launchImageLibrary } from 'react-native-image-picker';

import { photoLibrary } from '../../src/device/photoLibrary';

const pickWithResponse = response => {
  launchImageLibrary.mockResolvedValueOnce(response);
  return photoLibrary.pickPhoto();
};

test('a picked photo is a multipart upload part', async () => {
  const { file } = await pickWithResponse({
    assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpeg' }],
  });

  expect(file.formDataPart).toEqual({
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('the picker is asked to re-encode HEIC as JPEG', async () => {
  await pickWithResponse({ didCancel: true });

  const [options] = launchImageLibrary.mock.lastCall;
  expect(options.assetRepresentationMode).toBe('compatible');
  expect(options.quality).toBeLessThan(1);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
])('the response %j has the status %s', async (response, status) => {
  expect(await pickWithResponse(response)).toEqual({ status });
});

test.each([{ errorCode: 'others' }, { assets: [] }, { assets: [null] }])(
  'the response %j rejects',
  async response => {
    await expect(pickWithResponse(response)).rejects.toThrow(
      'returned no image',
    );
  },
);

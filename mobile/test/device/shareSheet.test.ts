import {
  downloadFile,
  exists,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

import { shareSheet } from '../../src/device/shareSheet';

const openSheet = NativeModules.RNShare.open.mockResolvedValue({
  success: true,
});
const image = { fileName: 'story.png', base64: 'AAAA' };
const download = {
  url: 'https://api.fullspin.example/account/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'fullspin.zip',
  mimeType: 'application/zip',
};

const getSharedFile = () => {
  // On iOS the library passes `url` to the native module as `urls`.
  const [{ url, urls, type }] = openSheet.mock.lastCall;
  return { uri: url ?? urls[0], type };
};

const shareDownloadWith = statusCode => {
  downloadFile.mockReturnValueOnce({
    promise: Promise.resolve({ statusCode }),
  });
  return shareSheet.shareDownload(download);
};

test('an image is shared as a PNG file', async () => {
  await shareSheet.shareImage(image);

  expect(writeFile).toHaveBeenCalledWith(
    '/caches/outgoing/story.png',
    'AAAA',
    'base64',
  );
  expect(getSharedFile()).toEqual({
    uri: 'file:///caches/outgoing/story.png',
    type: 'image/png',
  });
});

test('a file name cannot change the directory or the URI', async () => {
  await shareSheet.shareImage({ ...image, fileName: '../AC/DC #1?.png' });

  expect(writeFile.mock.lastCall[0]).toBe('/caches/outgoing/.._AC_DC__1_.png');
});

test('the previously shared file is deleted', async () => {
  exists.mockResolvedValueOnce(true);

  await shareSheet.shareImage(image);

  expect(unlink).toHaveBeenCalledWith('/caches/outgoing');
});

test('dismissing the sheet is not an error', async () => {
  openSheet.mockResolvedValueOnce({ success: false });

  await expect(shareSheet.shareImage(image)).resolves.toBeUndefined();
});

test('a download is fetched with its headers, then shared', async () => {
  await shareDownloadWith(200);

  expect(downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: download.url,
    headers: download.headers,
  });
  expect(getSharedFile()).toEqual({
    uri: 'file:///caches/outgoing/fullspin.zip',
    type: 'application/zip',
  });
});

test('an error response is not shared', async () => {
  await expect(shareDownloadWith(401)).rejects.toThrow('status 401');
  expect(openSheet).not.toHaveBeenCalled();
});

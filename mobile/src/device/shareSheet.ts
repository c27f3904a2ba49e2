import { downloadFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { prepareOutgoingPath, writeOutgoingImage } from './outgoingFiles';
import type { ShareSheet } from './types';

const DOWNLOAD_TIMEOUT_MS = 60_000;

const shareFile = async (uri: string, mimeType: string): Promise<void> => {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
};

export const shareSheet: ShareSheet = {
  shareImage: async image =>
    shareFile(await writeOutgoingImage(image), 'image/png'),

  shareDownload: async ({ url, headers, fileName, mimeType }) => {
    const path = await prepareOutgoingPath(fileName);
    // The promise resolves for every HTTP status.
    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`GET ${url} returned status ${statusCode}`);
    }
    await shareFile(`file://${path}`, mimeType);
  },
};

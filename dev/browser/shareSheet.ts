import type { ShareSheet } from '@fullspin/mobile/src/device/types';

import { downloadImage, downloadUrl } from './downloads';

export const shareSheet: ShareSheet = {
  shareImage: async image => downloadImage(image),
  shareDownload: async ({ url, headers, fileName }) => {
    const response = await fetch(url, { headers });
    if (response.status !== 200) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    downloadUrl(URL.createObjectURL(await response.blob()), fileName);
  },
};

import { getToday } from '../utils/dates';
import type { AppThunk } from './types';

/** Downloads the account's ZIP file and opens the share sheet with it. */
export const shareAccountExport =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { apiClient, device }) => {
    // The download bypasses the API client's refresh interceptor, so it needs an unexpired token.
    await apiClient.refreshTokens();
    await device.shareSheet.shareDownload({
      url: `${device.apiUrl}/account/export`,
      headers: {
        Authorization: `Bearer ${apiClient.getTokens()?.accessToken}`,
      },
      fileName: `fullspin-${getToday()}.zip`,
      mimeType: 'application/zip',
    });
  };

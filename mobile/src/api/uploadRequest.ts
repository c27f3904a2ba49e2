import type { AxiosRequestConfig } from 'axios';

import type { PickedFile } from '../device/types';

const UPLOAD_TIMEOUT_MS = 120_000;

export const createUploadRequest = (
  url: string,
  file: PickedFile,
): AxiosRequestConfig => {
  const data = new FormData();
  data.append('file', file.formDataPart as Blob);
  return {
    method: 'POST',
    url,
    data,
    timeout: UPLOAD_TIMEOUT_MS,
  };
};

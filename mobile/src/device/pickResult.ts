import type { PickResult } from './types';

interface NativeFile {
  uri: string;
  name?: string | null;
  type?: string | null;
  size?: number | null;
}

export const createPickResult = (file: NativeFile): PickResult => {
  const { uri } = file;
  // Providers may omit both, but a multipart file needs a name, and Android refuses one without a type.
  const name = file.name || 'upload';
  const type = file.type || 'application/octet-stream';
  return {
    status: 'picked',
    file: {
      name,
      sizeBytes: file.size ?? null,
      formDataPart: { uri, name, type },
    },
  };
};

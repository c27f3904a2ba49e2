import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { PngImage } from './types';

// The cache directory is excluded from backups, and react-native-share's FileProvider exposes it.
const OUTGOING_DIRECTORY = `${CachesDirectoryPath}/outgoing`;

/**
 * Returns the path for the next file to share or save, and deletes the previous file.
 * It cannot be deleted sooner: on Android the receiving app reads it after the sheet closes.
 */
export const prepareOutgoingPath = async (
  fileName: string,
): Promise<string> => {
  if (await exists(OUTGOING_DIRECTORY)) {
    await unlink(OUTGOING_DIRECTORY);
  }
  await mkdir(OUTGOING_DIRECTORY);
  // The path becomes a file:// URI, so the name is limited to characters that need no escaping.
  return `${OUTGOING_DIRECTORY}/${fileName.replace(/[^\w.-]/g, '_')}`;
};

/** Writes `image` to disk and returns its file:// URI. */
export const writeOutgoingImage = async (image: PngImage): Promise<string> => {
  const path = await prepareOutgoingPath(image.fileName);
  await writeFile(path, image.base64, 'base64');
  return `file://${path}`;
};

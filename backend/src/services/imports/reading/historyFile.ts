import type { HistoryFile } from '../types';
import { splitIntoChunks } from './byteChunks';
import { openExportFile, unzipExportJson } from './exportFile';
import { openTableFile } from './tableFile';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** Chooses the reader from the first bytes, because a file's name and MIME type vary by provider. */
export const openHistoryFile = async (
  content: Buffer,
): Promise<HistoryFile> => {
  const signature = content.toString('latin1', 0, ZIP_SIGNATURE.length);
  if (signature === ZIP_SIGNATURE) {
    return openExportFile(unzipExportJson(content));
  }
  return signature.startsWith('{')
    ? openExportFile(splitIntoChunks(content))
    : openTableFile(content);
};

// The entry point of the thread that `readBatchesInThread` starts.
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';

import { readCsvRecords } from '../../services/catalogueImport/csvRecords';
import { readMusicBrainzRecords } from '../../services/catalogueImport/musicBrainzRecords';
import { buildSourceBatches } from '../../services/catalogueImport/sourceBatches';
import type { ReaderMessage, ReaderOptions } from './readerThread';

const CHUNK_BYTE_COUNT = 256 * 1024;
const READERS = { csv: readCsvRecords, musicbrainz: readMusicBrainzRecords };

const postMessage = (message: ReaderMessage): void =>
  parentPort!.postMessage(message);

const { filePath, format, ...options } = workerData as ReaderOptions;
const fileStream = filePath
  ? createReadStream(filePath, { highWaterMark: CHUNK_BYTE_COUNT })
  : undefined;
const rows = READERS[format](fileStream ?? process.stdin, {
  ...options,
  onWarning: warning => postMessage({ warning }),
});
let acknowledgement: Promise<unknown> | undefined;
try {
  for await (const batch of buildSourceBatches(rows)) {
    await acknowledgement;
    acknowledgement = once(parentPort!, 'message');
    postMessage({ batch, readByteCount: fileStream?.bytesRead ?? 0 });
  }
} finally {
  // Otherwise an error could reach the main thread before the last batch.
  await acknowledgement;
}

// The entry point of the thread that `readBatchesInThread` starts. The file arrives on its standard input.
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';

import { readCsvRecords } from '../../services/catalogueImport/csvRecords';
import { readMusicBrainzRecords } from '../../services/catalogueImport/musicBrainzRecords';
import { buildSourceBatches } from '../../services/catalogueImport/sourceBatches';
import type { ReaderMessage, ReaderOptions } from './readerThread';

const READERS = { csv: readCsvRecords, musicbrainz: readMusicBrainzRecords };

const postMessage = (message: ReaderMessage): void =>
  parentPort!.postMessage(message);

const { format, ...options } = workerData as ReaderOptions;
const rows = READERS[format](process.stdin, {
  ...options,
  onWarning: warning => postMessage({ warning }),
});
let acknowledgement: Promise<unknown> | undefined;
try {
  for await (const batch of buildSourceBatches(rows)) {
    await acknowledgement;
    acknowledgement = once(parentPort!, 'message');
    postMessage({ batch });
  }
} finally {
  // Otherwise an error could reach the main thread before the last batch.
  await acknowledgement;
}

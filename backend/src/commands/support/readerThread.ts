import { on } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';

import type { DateOrder } from '../../services/catalogueImport/releaseDates';
import type { SourceBatch } from '../../services/catalogueImport/sourceBatches';

export interface ReaderOptions {
  format: 'csv' | 'musicbrainz';
  source: string;
  dateOrder?: DateOrder;
}

export type ReaderMessage = { warning: string } | { batch: SourceBatch };

/** Parses `chunks` in a thread that runs `workerUrl`. The thread stays at most two batches ahead of the caller. */
export async function* readBatchesInThread(
  workerUrl: URL,
  chunks: AsyncIterable<Buffer>,
  options: ReaderOptions,
  onWarning: (message: string) => void,
): AsyncGenerator<SourceBatch, void> {
  const worker = new Worker(workerUrl, { stdin: true, workerData: options });
  pipeline(chunks, worker.stdin!).catch(error => worker.emit('error', error));
  try {
    for await (const event of on(worker, 'message', { close: ['exit'] })) {
      const [message] = event as [ReaderMessage];
      if ('warning' in message) {
        onWarning(message.warning);
      } else {
        worker.postMessage('received');
        yield message.batch;
      }
    }
  } finally {
    await worker.terminate();
  }
}

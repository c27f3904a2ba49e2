import { on } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';

import type { DateOrder } from '../../services/catalogueImport/releaseDates';
import type { SourceBatch } from '../../services/catalogueImport/sourceBatches';
import type { ProgressReport } from './progressReport';

export interface ReaderOptions {
  /** Null for standard input. */
  filePath: string | null;
  format: 'csv' | 'musicbrainz';
  source: string;
  dateOrder?: DateOrder;
}

export type ReaderMessage =
  { warning: string } | { batch: SourceBatch; readByteCount: number };

/** Reads a file in a thread that runs `workerUrl`. The thread stays at most two batches ahead of the caller. */
export async function* readBatchesInThread(
  workerUrl: URL,
  options: ReaderOptions,
  report: ProgressReport,
): AsyncGenerator<SourceBatch, void> {
  const worker = new Worker(workerUrl, {
    stdin: options.filePath === null,
    workerData: options,
  });
  if (worker.stdin) {
    pipeline(process.stdin, worker.stdin).catch(error =>
      worker.emit('error', error),
    );
  }
  try {
    for await (const event of on(worker, 'message', { close: ['exit'] })) {
      const [message] = event as [ReaderMessage];
      if ('warning' in message) {
        report.printWarning(message.warning);
      } else {
        worker.postMessage('received');
        report.setByteCount(message.readByteCount);
        yield message.batch;
      }
    }
  } finally {
    await worker.terminate();
  }
}

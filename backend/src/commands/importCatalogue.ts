import { stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { runCommand } from '../core/runCommand';
import type { Database } from '../db/database';
import type { ImportedRow } from '../services/catalogueImport/importBatch';
import {
  finishImport,
  IMPORT_SESSION_SETTINGS,
  importBatches,
} from '../services/catalogueImport/importPipeline';
import { DATE_ORDERS } from '../services/catalogueImport/releaseDates';
import { isHttpUrl } from '../services/covers/coverDownloads';
import {
  type QueueCovers,
  runWithCoverQueue,
} from '../services/covers/coverQueue';
import type { CoverRequest } from '../services/covers/storeCovers';
import { createDiskStorage } from '../storage/diskStorage';
import {
  parseOptions,
  resolveArgumentPath,
  runWithConnection,
  runWithDatabase,
} from './support/commandContext';
import { startProgressReport } from './support/progressReport';
import { readBatchesInThread } from './support/readerThread';

const USAGE =
  'Usage: npm run catalogue:import -- [--format csv|musicbrainz] [--source NAME] [--date-order dmy|mdy] FILE... (- is standard input)';
const READER_WORKER_URL = new URL('./support/readerWorker.js', import.meta.url);

const optionsSchema = z.object({
  format: z.enum(['csv', 'musicbrainz']).default('csv'),
  source: z.string().min(1).max(100).optional(),
  'date-order': z.enum(DATE_ORDERS).optional(),
});

interface InputFile {
  name: string;
  /** Null for standard input. */
  filePath: string | null;
  /** The base of relative paths in the `cover` column. */
  directory: string;
  /** 0 if unknown. */
  byteCount: number;
}

const describeInput = async (argument: string): Promise<InputFile> => {
  if (argument === '-') {
    return {
      name: 'stdin',
      filePath: null,
      directory: resolveArgumentPath('.'),
      byteCount: 0,
    };
  }
  const filePath = resolveArgumentPath(argument);
  return {
    name: path.basename(filePath),
    filePath,
    directory: path.dirname(filePath),
    byteCount: (await stat(filePath)).size,
  };
};

const listCoverRequests = (
  file: InputFile,
  rows: ImportedRow[],
): CoverRequest[] =>
  rows.flatMap(({ album, entry: { cover } }) =>
    cover && !album.cover_key
      ? [
          {
            albumId: album.id,
            location: isHttpUrl(cover)
              ? cover
              : path.resolve(file.directory, cover),
          },
        ]
      : [],
  );

const importFile = async (
  db: Database,
  file: InputFile,
  options: z.infer<typeof optionsSchema>,
): Promise<void> => {
  const mediaDirectory = process.env.MEDIA_DIR;
  const report = startProgressReport(
    file.name,
    ['added', 'updated', 'unchanged', 'skipped'],
    file.byteCount,
  );
  const excludedCounts = new Map<string, number>();
  const batches = readBatchesInThread(
    READER_WORKER_URL,
    {
      filePath: file.filePath,
      format: options.format,
      source: options.source ?? file.name,
      dateOrder: options['date-order'],
    },
    report,
  );
  const importAlbums = (queueCovers: QueueCovers): Promise<void> =>
    importBatches(db, batches, {
      onSkippedRow: ({ lineNumber, reason, isInvalid }) => {
        report.incrementCounter('skipped');
        if (isInvalid) {
          report.printWarning(`line ${lineNumber}: ${reason}`);
        } else {
          excludedCounts.set(reason, (excludedCounts.get(reason) ?? 0) + 1);
        }
      },
      onImportedRows: rows => {
        rows.forEach(row => report.incrementCounter(row.outcome));
        return queueCovers(listCoverRequests(file, rows));
      },
    });
  try {
    if (mediaDirectory) {
      const mediaStorage = createDiskStorage(mediaDirectory);
      await runWithCoverQueue({ db, mediaStorage }, report, importAlbums);
    } else {
      await importAlbums(async requests =>
        requests.forEach(() =>
          report.incrementCounter('covers not stored (MEDIA_DIR is not set)'),
        ),
      );
    }
  } finally {
    for (const [reason, count] of excludedCounts) {
      report.printWarning(`not an album or EP (${reason}): ${count}`);
    }
    report.finish();
  }
};

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      format: { type: 'string' },
      source: { type: 'string' },
      'date-order': { type: 'string' },
    },
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  const options = parseOptions(optionsSchema, values);
  const files = await Promise.all(positionals.map(describeInput));
  await runWithDatabase(async db => {
    await runWithConnection(async connection => {
      for (const file of files) {
        await importFile(connection.db, file, options);
      }
    }, IMPORT_SESSION_SETTINGS);
    await finishImport(db);
  });
});

import path from 'node:path';

import { LIMITS } from '@fullspin/contract/limits';
import yauzl from 'yauzl';

import { AppError } from '../../../core/errors';
import {
  EXPORT_FORMAT,
  EXPORT_JSON_FILE_NAME,
  EXPORT_VERSION,
} from '../../export/exportFormat';
import type { ExportRecord, HistoryFile } from '../types';
import { splitIntoChunks } from './byteChunks';
import { isRestoredSection, parseExportRecord } from './exportEntries';
import { readJsonMembers } from './jsonMembers';

const ARCHIVE_MAX_ENTRY_COUNT = 100;

const createInvalidExportError = (cause?: unknown): AppError =>
  new AppError(
    'invalid_export',
    'file is not a complete Fullspin export. If it is a spreadsheet, save it as "CSV UTF-8".',
    { cause },
  );

/** Yields the bytes of the archive's JSON file. No other entry is inflated. */
export async function* unzipExportJson(
  content: Buffer,
): AsyncGenerator<Buffer, void> {
  const archive = await yauzl.fromBufferPromise(content);
  if (archive.entryCount > ARCHIVE_MAX_ENTRY_COUNT) {
    throw createInvalidExportError();
  }
  let jsonEntry: yauzl.Entry | undefined;
  let unpackedByteCount = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedByteCount += entry.uncompressedSize;
    if (path.posix.basename(entry.fileName) === EXPORT_JSON_FILE_NAME) {
      jsonEntry = entry;
    }
  }
  // The declared sizes are binding: yauzl fails a stream that exceeds its own.
  if (unpackedByteCount > LIMITS.historyUnpackedMaxBytes) {
    throw new AppError(
      'payload_too_large',
      `file must be at most ${LIMITS.historyUnpackedMaxBytes / 2 ** 20} MB unpacked`,
    );
  }
  if (!jsonEntry) {
    throw createInvalidExportError();
  }
  for await (const chunk of await archive.openReadStreamPromise(jsonEntry)) {
    yield* splitIntoChunks(chunk);
  }
}

const assertSupportedExport = (metadata: Record<string, unknown>): void => {
  if (metadata.format !== EXPORT_FORMAT) {
    throw createInvalidExportError();
  }
  if (metadata.version !== EXPORT_VERSION) {
    throw new AppError(
      'unsupported_export_version',
      `The export's version must be ${EXPORT_VERSION}`,
    );
  }
};

/** Invalidates `record` if its log's id is in `logIds`, and otherwise adds the id. */
const rejectRepeatedLog = (
  record: ExportRecord,
  logIds: Set<string>,
): ExportRecord => {
  const logId = record.entry?.log?.id;
  if (logId === undefined) {
    return record;
  }
  if (logIds.has(logId)) {
    return { ...record, entry: null };
  }
  logIds.add(logId);
  return record;
};

async function* readExportRecords(
  chunks: AsyncIterable<Buffer>,
): AsyncGenerator<ExportRecord, void> {
  const metadata: Record<string, unknown> = {};
  const logIds = new Set<string>();
  try {
    for await (const [name, value] of readJsonMembers(chunks)) {
      if (isRestoredSection(name)) {
        yield rejectRepeatedLog(parseExportRecord(name, value), logIds);
      } else if (name === 'format' || name === 'version') {
        metadata[name] = value;
      }
    }
  } catch (error) {
    throw error instanceof AppError ? error : createInvalidExportError(error);
  }
  assertSupportedExport(metadata);
}

export const openExportFile = (
  jsonChunks: AsyncIterable<Buffer>,
): HistoryFile => ({
  format: 'fullspin',
  ignoredColumnNames: [],
  records: readExportRecords(jsonChunks),
});

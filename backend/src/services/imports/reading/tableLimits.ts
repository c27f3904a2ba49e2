import { LIMITS } from '@fullspin/contract/limits';

import { AppError } from '../../../core/errors';
import { RECORD_MAX_BYTES, splitIntoChunks } from './byteChunks';

const [QUOTE, LINE_FEED, CARRIAGE_RETURN] = Buffer.from('"\n\r');
const EMPTY_ROW_BYTES = new Set(Buffer.from('",;|\t \n\r'));

export const assertRowCount = (rowCount: number): void => {
  if (rowCount > LIMITS.historyMaxRowCount) {
    throw new AppError(
      'payload_too_large',
      `file must have at most ${LIMITS.historyMaxRowCount} rows`,
    );
  }
};

/** Checks the row count and the line length on the raw bytes, so that an oversized file is refused before it is parsed. */
export const assertTableLimits = async (content: Buffer): Promise<void> => {
  let rowCount = 0;
  let lineByteCount = 0;
  let isQuoted = false;
  let isRowCounted = false;

  for await (const chunk of splitIntoChunks(content)) {
    for (const byte of chunk) {
      lineByteCount += 1;
      if (byte === QUOTE) {
        isQuoted = !isQuoted;
      } else if (byte === LINE_FEED || byte === CARRIAGE_RETURN) {
        lineByteCount = 0;
        isRowCounted &&= isQuoted;
      } else if (!isRowCounted && !EMPTY_ROW_BYTES.has(byte)) {
        isRowCounted = true;
        rowCount += 1;
      }
    }
    // The header does not count.
    assertRowCount(rowCount - 1);
    if (lineByteCount > RECORD_MAX_BYTES) {
      throw new AppError(
        'payload_too_large',
        `Each line of file must be at most ${RECORD_MAX_BYTES / 1024} KB`,
      );
    }
  }
};

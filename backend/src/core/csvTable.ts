import { CsvError, type Options, parse } from 'csv-parse/sync';

import { AppError } from './errors';
import {
  type ByteChunks,
  LINE_MAX_BYTE_COUNT,
  readTextLines,
  type TextLine,
} from './textLines';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_MAX_LINE_NUMBER = 50;
const MULTILINE_RECORD_MAX_LENGTH = 250_000;

export interface CsvRow {
  /** The line on which the row starts. */
  lineNumber: number;
  /** Trimmed cells by column name. An empty cell is absent. */
  cells: Partial<Record<string, string>>;
  /** If set, `cells` is unreliable. `extra_cells` usually means an unquoted delimiter. */
  error?: 'unclosed_quote' | 'extra_cells';
}

export interface CsvTable {
  /** In snake case: " Release Date" gives `release_date`. */
  columnNames: string[];
  /** The non-empty rows below the header. */
  rows: AsyncGenerator<CsvRow, void>;
}

interface CsvRecord {
  lineNumber: number;
  /** Null if the record cannot be parsed. */
  values: string[] | null;
}

const parseValues = (text: string, options: Options): string[] | null => {
  try {
    const [values, ...otherRecords] = parse(text, { ...options, ltrim: true });
    return values && otherRecords.length === 0 ? values : null;
  } catch (error) {
    if (error instanceof CsvError) {
      return null;
    }
    throw error;
  }
};

const assertLineLength = ({ lineNumber, isTooLong }: TextLine): void => {
  if (isTooLong) {
    throw new AppError(
      'payload_too_large',
      `Line ${lineNumber} exceeds ${LINE_MAX_BYTE_COUNT} bytes`,
    );
  }
};

const parseLine = (
  { lineNumber, text }: TextLine,
  delimiter: string,
): CsvRecord => {
  // csv-parse cannot combine `rtrim` with `relax_quotes`: it rejects text after a closing quote.
  const values = text.includes('"')
    ? (parseValues(text, { delimiter, rtrim: true }) ??
      parseValues(text, { delimiter, relax_quotes: true }))
    : text.split(delimiter);
  return { lineNumber, values };
};

const hasUnpairedQuote = (text: string): boolean =>
  text.split('"').length % 2 === 0;

/** Joins lines only if they form one well-formed record, so that a stray quote cannot consume later rows. */
async function* readRecords(
  lines: AsyncIterable<TextLine>,
  delimiter: string,
): AsyncGenerator<CsvRecord, void> {
  const pendingLines: TextLine[] = [];
  let pendingLength = 0;
  const takePendingLines = (): TextLine[] => {
    pendingLength = 0;
    return pendingLines.splice(0);
  };
  const flushPendingLines = (): CsvRecord[] =>
    takePendingLines().map(line => parseLine(line, delimiter));

  for await (const line of lines) {
    assertLineLength(line);
    const [firstLine] = pendingLines;
    const isUnpaired = hasUnpairedQuote(line.text);
    if (!firstLine && !isUnpaired) {
      yield parseLine(line, delimiter);
      continue;
    }
    if (firstLine && isUnpaired) {
      const text = [...pendingLines, line].map(each => each.text).join('\n');
      const values = parseValues(text, { delimiter, rtrim: true });
      if (values) {
        takePendingLines();
        yield { lineNumber: firstLine.lineNumber, values };
        continue;
      }
      yield* flushPendingLines();
    }
    pendingLines.push(line);
    pendingLength += line.text.length + 1;
    if (pendingLength > MULTILINE_RECORD_MAX_LENGTH) {
      yield* flushPendingLines();
    }
  }
  yield* flushPendingLines();
}

const buildCells = (
  values: string[],
  columnNames: string[],
): CsvRow['cells'] => {
  const cells: CsvRow['cells'] = {};
  columnNames.forEach((columnName, index) => {
    if (values[index]) {
      cells[columnName] = values[index];
    }
  });
  return cells;
};

async function* readRows(
  records: AsyncIterable<CsvRecord>,
  columnNames: string[],
): AsyncGenerator<CsvRow, void> {
  for await (const { lineNumber, values } of records) {
    if (!values) {
      yield { lineNumber, cells: {}, error: 'unclosed_quote' };
      continue;
    }
    const trimmedValues = values.map(value => value.trim());
    const cellCount = trimmedValues.findLastIndex(Boolean) + 1;
    if (cellCount > columnNames.length) {
      yield { lineNumber, cells: {}, error: 'extra_cells' };
    } else if (cellCount > 0) {
      yield { lineNumber, cells: buildCells(trimmedValues, columnNames) };
    }
  }
}

const normalizeColumnName = (name: string): string =>
  name
    .trim()
    .replace(/([a-z])([A-Z])/g, '$1_$2')
    .toLowerCase()
    .replace(/[\s_-]+/g, '_');

/**
 * Reads CSV or TSV as spreadsheets save it. The header is the first line whose column names satisfy
 * `isHeader` with one of `DELIMITERS`; lines above it are ignored. Returns null if there is none.
 * This function and `rows` throw `invalid_file` if the bytes are not UTF-8.
 */
export const readCsvTable = async (
  chunks: ByteChunks,
  isHeader: (columnNames: string[]) => boolean,
): Promise<CsvTable | null> => {
  const lines = readTextLines(chunks);
  for (let index = 0; index < HEADER_MAX_LINE_NUMBER; index += 1) {
    const { value: line } = await lines.next();
    if (!line) {
      break;
    }
    assertLineLength(line);
    for (const delimiter of DELIMITERS) {
      const { values } = parseLine(line, delimiter);
      const columnNames = (values ?? []).map(normalizeColumnName);
      if (isHeader(columnNames)) {
        const records = readRecords(lines, delimiter);
        return { columnNames, rows: readRows(records, columnNames) };
      }
    }
  }
  await lines.return();
  return null;
};

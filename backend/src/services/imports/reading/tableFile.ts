import { decodeHTMLStrict } from 'entities';

import { type CsvRow, readCsvTable } from '../../../core/csvTable';
import { AppError } from '../../../core/errors';
import { deriveId } from '../derivedIds';
import type { Fields, HistoryFile, TableRecord } from '../types';
import { splitIntoChunks } from './byteChunks';
import { createExcerpt } from './excerpts';
import { TABLE_FORMATS, type TableFormat } from './tableFormats';
import { parseTableHeader, type TableHeader } from './tableHeader';
import { assertTableLimits } from './tableLimits';

const IGNORED_COLUMN_MAX_COUNT = 30;
const FORMULA_ESCAPE = /^'(?=[=+\-@＝＋－＠])/;

const decodeCell = (cell: string, format: TableFormat): string => {
  const text = format.hasHtmlEntities ? decodeHTMLStrict(cell).trim() : cell;
  return format.hasFormulaEscapes ? text.replace(FORMULA_ESCAPE, '') : text;
};

async function* readTableRecords(
  rows: AsyncIterable<CsvRow>,
  { format, columnNamesByField }: TableHeader,
): AsyncGenerator<TableRecord, void> {
  const occurrenceCounts = new Map<string, number>();
  for await (const { lineNumber, cells, error } of rows) {
    const fields: Fields = {};
    for (const [fieldName, columnName] of columnNamesByField) {
      const text = decodeCell(cells[columnName] ?? '', TABLE_FORMATS[format]);
      if (text) {
        fields[fieldName] = text;
      }
    }
    // Identical rows are separate listens, so each repetition gets its own id.
    const contentId = deriveId(fields);
    const earlierCount = occurrenceCounts.get(contentId) ?? 0;
    occurrenceCounts.set(contentId, earlierCount + 1);
    const sourceId =
      earlierCount === 0 ? contentId : deriveId(contentId, earlierCount);
    yield { type: 'table', lineNumber, sourceId, fields, error };
  }
}

export const openTableFile = async (content: Buffer): Promise<HistoryFile> => {
  await assertTableLimits(content);
  const table = await readCsvTable(
    splitIntoChunks(content),
    columnNames => parseTableHeader(columnNames) !== undefined,
  );
  const header = table && parseTableHeader(table.columnNames);
  if (!table || !header) {
    throw new AppError(
      'missing_columns',
      'file has no header row with Artist and Album columns. Name them, then save it as "CSV UTF-8".',
    );
  }
  const usedColumnNames = [...header.columnNamesByField.values()];
  return {
    format: header.format,
    declaredScale: header.declaredScale,
    ignoredColumnNames: table.columnNames
      .filter(name => name !== '' && !usedColumnNames.includes(name))
      .slice(0, IGNORED_COLUMN_MAX_COUNT)
      .map(name => createExcerpt(name).replaceAll('_', ' ')),
    records: readTableRecords(table.rows, header),
  };
};

import { z } from 'zod';

import { type CsvRow, readCsvTable } from '../../core/csvTable';
import { AppError } from '../../core/errors';
import type { ByteChunks } from '../../core/textLines';
import {
  assertAlbumType,
  type CatalogueRecord,
  catchSkippedRow,
  type ExternalId,
  MAX_COUNT,
  MUSICBRAINZ_SOURCE,
  parseName,
  SkippedRowError,
  type SourceRow,
} from './catalogueRecord';
import { selectGenre } from './genreTags';
import { type DateOrder, parseReleaseDate } from './releaseDates';

const REQUIRED_COLUMNS = ['artist', 'title'];
const OPTIONAL_COLUMNS = [
  'id',
  'artist_id',
  'release_date',
  'type',
  'genres',
  'track_count',
  'popularity',
  'cover',
];
const KNOWN_COLUMNS = [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS];

const ROW_ERROR_REASONS = {
  unclosed_quote: 'a quoted cell is not closed',
  extra_cells:
    'more cells than the header; quote cells that contain the delimiter',
};
const MISSING_VALUE = /^(#?n\/?a|null|none|nan|unknown|-|\\N)$/i;
const PREFIXED_ID = /^([a-z]{3,})[-:]\d+$/i;
// A data frame saves the id 12 as 12.0 if its column has an empty cell.
const INTEGER_WITH_POINT = /^(\d+)\.0$/;
const WHOLE_NUMBER = /^(\d{1,3}(?:[,.'’\s]\d{3})+|\d+)(?:[.,]00?)?$/;

export interface CsvOptions {
  /** The source of rows whose `id` does not name one. */
  source: string;
  dateOrder?: DateOrder;
  onWarning(message: string): void;
}

/** A UUID is a MusicBrainz id, and an id such as `discogs-123` names its own source. */
const parseExternalId = (
  columnName: string,
  text: string,
  defaultSource: string,
): ExternalId | null => {
  if (!text) {
    return null;
  }
  const id = parseName(columnName, text).replace(INTEGER_WITH_POINT, '$1');
  const source = z.regexes.guid.test(id)
    ? MUSICBRAINZ_SOURCE
    : PREFIXED_ID.exec(id)?.[1];
  return source
    ? { source: source.toLowerCase(), external_id: id.toLowerCase() }
    : { source: defaultSource, external_id: id };
};

const parseCount = (columnName: string, text: string): number => {
  const count = text
    ? Number(WHOLE_NUMBER.exec(text)?.[1]?.replace(/\D/g, ''))
    : 0;
  if (Number.isNaN(count) || count > MAX_COUNT) {
    throw new SkippedRowError(
      `${columnName} "${text}" is not a whole number from 0 to ${MAX_COUNT}`,
    );
  }
  return count;
};

const readCell = (cell: string = ''): string =>
  MISSING_VALUE.test(cell) ? '' : cell;

const parseRow = (
  { lineNumber, cells, error }: CsvRow,
  { source, dateOrder }: CsvOptions,
): CatalogueRecord => {
  if (error) {
    throw new SkippedRowError(ROW_ERROR_REASONS[error]);
  }
  assertAlbumType(readCell(cells.type));
  const artistName = parseName('artist', cells.artist);
  const externalId = parseExternalId('id', readCell(cells.id), source);
  return {
    lineNumber,
    source: externalId?.source ?? source,
    externalId,
    artist: {
      externalId: parseExternalId(
        'artist_id',
        readCell(cells.artist_id),
        source,
      ),
      name: artistName,
      aliases: [],
    },
    artistCredit: artistName,
    title: parseName('title', cells.title),
    titleAliases: [],
    releaseDate: parseReleaseDate(readCell(cells.release_date), dateOrder),
    genre: selectGenre(
      readCell(cells.genres)
        .split(';')
        .map(name => ({ name, count: 1 })),
    ),
    trackCount: parseCount('track_count', readCell(cells.track_count)) || null,
    popularity: parseCount('popularity', readCell(cells.popularity)),
    cover: readCell(cells.cover) || null,
    isEdition: false,
  };
};

export async function* readCsvRecords(
  chunks: ByteChunks,
  options: CsvOptions,
): AsyncGenerator<SourceRow, void> {
  const table = await readCsvTable(chunks, columnNames =>
    REQUIRED_COLUMNS.every(name => columnNames.includes(name)),
  );
  if (!table) {
    throw new AppError(
      'invalid_file',
      'No header row has the columns artist and title. For JSON lines, pass --format musicbrainz.',
    );
  }
  for (const [index, name] of table.columnNames.entries()) {
    if (!KNOWN_COLUMNS.includes(name)) {
      options.onWarning(`column ${index + 1} ("${name}") is ignored`);
    } else if (table.columnNames.indexOf(name) < index) {
      throw new AppError('invalid_file', `The header has two ${name} columns.`);
    }
  }
  for await (const row of table.rows) {
    yield catchSkippedRow(row.lineNumber, () => parseRow(row, options));
  }
}

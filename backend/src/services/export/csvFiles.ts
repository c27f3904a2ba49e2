import { type Album, getReleaseYear } from '@fullspin/contract/albums';
import { type Options, stringify } from 'csv-stringify/sync';

import type { DatabaseTransaction } from '../../db/database';
import { readListenLaterItems, readLogs, readRatings } from './historyRecords';
import type { RecordReader } from './recordReader';

type CsvColumns<Item> = Record<string, (item: Item) => unknown>;

export type FileGenerator = (
  snapshot: DatabaseTransaction,
  userId: string,
) => AsyncIterable<string>;

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  cast: { boolean: value => (value ? 'yes' : 'no') },
};

const ALBUM_NAME_COLUMNS: CsvColumns<{ album: Album }> = {
  Artist: ({ album }) => album.artistName,
  Album: ({ album }) => album.title,
  Year: ({ album }) => getReleaseYear(album.releaseDate),
};

const createCsvGenerator = <Item extends { album: Album }>(
  readRecords: RecordReader<Item>,
  ownColumns: CsvColumns<Item>,
): FileGenerator => {
  const columns: CsvColumns<Item> = {
    ...ALBUM_NAME_COLUMNS,
    ...ownColumns,
    'Fullspin Album ID': ({ album }) => album.id,
  };
  const getCells = (item: Item): unknown[] =>
    Object.values(columns).map(getCell => getCell(item));

  return async function* generateCsvFile(snapshot, userId) {
    // Without a byte-order mark, Excel decodes the file in a legacy encoding.
    yield stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });
    for await (const items of readRecords(snapshot, userId)) {
      yield stringify(items.map(getCells), CSV_OPTIONS);
    }
  };
};

export const CSV_GENERATORS: Record<string, FileGenerator> = {
  'diary.csv': createCsvGenerator(readLogs, {
    Date: log => log.listenedOn,
    Stars: log => log.stars,
    Relisten: log => log.isRelisten,
    Review: log => log.review?.body,
    Spoilers: log => log.review?.hasSpoilers,
  }),
  'ratings.csv': createCsvGenerator(readRatings, {
    Stars: rating => rating.stars,
    'Rated At': rating => rating.givenAt,
  }),
  'listen-later.csv': createCsvGenerator(readListenLaterItems, {
    'Added At': item => item.addedAt,
    Note: item => item.note,
  }),
};

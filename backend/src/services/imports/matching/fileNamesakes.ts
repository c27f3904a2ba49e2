import type { AlbumReference, HistoryRow } from '../types';
import { getReferenceKey } from './albumNames';

// A file that lists one name in consecutive years means two albums, such as an EP and the
// album after it. Forgiving a year that is off by one would merge them and lose a rating.

export interface NamesakeSurvey {
  yearsByKey: Map<string, number[]>;
  namesakeKeys: Set<string>;
}

const getKeyWithoutYear = ({ artistName, title }: AlbumReference): string =>
  getReferenceKey({ artistName, title });

export const surveyNamesakes = (
  { yearsByKey, namesakeKeys }: NamesakeSurvey,
  album: AlbumReference,
): void => {
  const { year } = album;
  if (!year) {
    return;
  }
  const key = getKeyWithoutYear(album);
  const years = yearsByKey.get(key) ?? [];
  if (years.includes(year - 1) || years.includes(year + 1)) {
    namesakeKeys.add(key);
  }
  if (!years.includes(year)) {
    yearsByKey.set(key, years.concat(year));
  }
};

/** Sets `requiresExactYear` on the albums of `rows` that have one of `namesakeKeys`. */
export const markNamesakes = (
  rows: HistoryRow[],
  namesakeKeys: string[],
): void => {
  const keys = new Set(namesakeKeys);
  for (const row of rows) {
    if ('entry' in row && keys.has(getKeyWithoutYear(row.entry.album))) {
      row.entry.album.requiresExactYear = true;
    }
  }
};

import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { type Bindables, precompileQuery } from '../../db/precompiledQuery';
import { CATALOGUE_TIERS } from './searchIndex';
import { buildWordQuery } from './tokens';

/** A word is common if this many albums of the first tier match it as a prefix. */
const COMMON_MATCH_COUNT = 10;

export interface WordUsage {
  word: string;
  /** True if the dictionary has the word. */
  is_known: boolean;
  is_common: boolean;
}

const selectWordUsages = precompileQuery(
  (
    _db,
    {
      words,
      wordQueries,
    }: Bindables<{ words: string[]; wordQueries: string[] }>,
  ) => sql<WordUsage>`
    select word,
      (select true from search_words where word = input.word) is not null as is_known,
      exists (
        select from album_search where tier = ${sql.lit(CATALOGUE_TIERS[0])} and tokens @@ word_query
        offset ${sql.lit(COMMON_MATCH_COUNT - 1)}
      ) as is_common
    from unnest(${words}::text[], ${wordQueries}::tsquery[]) as input (word, word_query)
  `,
);

export const loadWordUsages = (
  db: Database,
  words: string[],
): Promise<WordUsage[]> =>
  selectWordUsages(db, {
    words,
    wordQueries: words.map(word => buildWordQuery(word, 'prefix')),
  });

export const findKnownWords = async (
  db: Database,
  words: string[],
): Promise<Set<string>> => {
  const { rows } = await sql<{ word: string }>`
    select word from search_words where word = any(string_to_array(${words.join(' ')}, ' '))
  `.execute(db);
  return new Set(rows.map(row => row.word));
};

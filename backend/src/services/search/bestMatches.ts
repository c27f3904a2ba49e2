import type { Database } from '../../db/database';
import { unzipAlbumKeys } from '../catalogue/namesakes';
import { RANKED_MATCH_COUNT } from './candidates';
import { loadWordUsages } from './dictionary';
import { buildLiteralSearch, type ParsedQuery } from './parsedQuery';
import {
  buildCorrectedSearch,
  buildPartialSearch,
  isPartialSearchFaster,
} from './relaxedQueries';
import type { RowLoaders } from './rowLoaders';
import type { Candidate } from './scoring';
import { POPULAR_MAX_TIER } from './searchIndex';
import { hasSimilarWords } from './spelling';
import type { TokenSearch } from './tokenSearch';

const RELAXED_MATCH_PENALTY = 4;
const CONCLUSIVE_WORD_COUNT = 3;
const CONCLUSIVE_MATCH_COUNT = 5;

export interface SearchTarget<
  Row extends Candidate,
  Item,
> extends RowLoaders<Row> {
  scoreRow(query: ParsedQuery, row: Row): number;
  getSearchText(row: Row): string;
  mapRow(row: Row): Item;
}

export interface Position {
  score: number;
  id: string;
}

interface Match<Row> extends Position {
  row: Row;
}

interface SearchResult<Row> {
  matches: Match<Row>[];
  search: TokenSearch;
}

/** A match of both searches keeps its literal score. */
const mergeResults = <Row>(
  literal: SearchResult<Row>,
  relaxed: SearchResult<Row>,
): SearchResult<Row> => {
  const literalIds = literal.matches.map(match => match.id);
  return {
    matches: [
      ...literal.matches,
      ...relaxed.matches.filter(({ id }) => !literalIds.includes(id)),
    ],
    search: relaxed.search,
  };
};

/** A few obscure matches of a short query may be accidental, and hide the popular name that was mistyped. */
const isConclusive = (
  { words }: ParsedQuery,
  matches: Match<Candidate>[],
): boolean =>
  matches.length >= CONCLUSIVE_MATCH_COUNT ||
  matches.some(
    ({ row }) =>
      row.tier <= POPULAR_MAX_TIER || words.length >= CONCLUSIVE_WORD_COUNT,
  );

/** Tries the query as typed, then with a typo, then partially. Returns the matches and the last search. */
export const findBestMatches = async <Row extends Candidate>(
  db: Database,
  viewerId: string | null,
  target: SearchTarget<Row, unknown>,
  query: ParsedQuery,
): Promise<SearchResult<Row>> => {
  const runSearch = async (
    search: TokenSearch,
    isRelaxed: boolean,
  ): Promise<SearchResult<Row>> => {
    const rows = await target.loadTopRows(db, {
      viewerId,
      // The literal search has found the exact matches.
      key: isRelaxed ? null : query.key,
      ...unzipAlbumKeys(
        isRelaxed ? [] : [...query.albumKeys, ...query.selfTitledKeys],
      ),
      ...search,
    });
    const matches = rows.map(row => ({
      id: row.id,
      score:
        target.scoreRow(query, row) - (isRelaxed ? RELAXED_MATCH_PENALTY : 0),
      row,
    }));
    return { matches, search };
  };

  const literal = await runSearch(buildLiteralSearch(query), false);
  if (isConclusive(query, literal.matches)) {
    return literal;
  }
  const usages = await loadWordUsages(db, query.words);
  const partialSearch = buildPartialSearch(query, usages);

  const partial =
    partialSearch && isPartialSearchFaster(usages)
      ? await runSearch(partialSearch, true)
      : undefined;
  if (partial) {
    const hasOnlyTypos = partial.matches.every(({ row }) =>
      hasSimilarWords(target.getSearchText(row), query.words),
    );
    const matchCount = partial.matches.length;
    if (hasOnlyTypos && matchCount > 0 && matchCount < RANKED_MATCH_COUNT) {
      return mergeResults(literal, partial);
    }
  }

  const corrected = mergeResults(
    literal,
    await runSearch(await buildCorrectedSearch(db, query, usages), true),
  );
  return corrected.matches.length === 0 && partialSearch
    ? (partial ?? runSearch(partialSearch, true))
    : corrected;
};

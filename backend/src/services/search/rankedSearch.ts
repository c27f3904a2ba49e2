import type { SearchQuery } from '@fullspin/contract/catalogue';
import type { Page } from '@fullspin/contract/pages';
import { z } from 'zod';

import {
  buildPage,
  cursorBigintSchema,
  decodeCursor,
} from '../../core/cursors';
import type { Database } from '../../db/database';
import { unzipAlbumKeys } from '../catalogue/namesakes';
import { RANKED_MATCH_COUNT } from './candidates';
import { loadWordUsages } from './dictionary';
import {
  buildLiteralSearch,
  type ParsedQuery,
  parseQuery,
} from './parsedQuery';
import { buildCorrectedSearch, buildPartialSearch } from './relaxedQueries';
import type { RowLoaders } from './rowLoaders';
import type { Candidate } from './scoring';
import { CATALOGUE_TIERS, POPULAR_MAX_TIER } from './searchIndex';
import type { TokenSearch } from './tokenSearch';

const RELAXED_MATCH_PENALTY = 4;
/** An unranked match scores this minus its tier. Every ranked match scores higher. */
const UNRANKED_SCORE = -100;
const CONCLUSIVE_WORD_COUNT = 3;
const CONCLUSIVE_MATCH_COUNT = 5;

const cursorSchema = z.tuple([z.number(), cursorBigintSchema]);

export interface SearchTarget<
  Row extends Candidate,
  Item,
> extends RowLoaders<Row> {
  scoreRow(query: ParsedQuery, row: Row): number;
  mapRow(row: Row): Item;
}

interface Position {
  score: number;
  id: string;
}

interface Match<Row> extends Position {
  row: Row;
}

const comparePositions = (first: Position, second: Position): number =>
  second.score - first.score || Number(first.id) - Number(second.id);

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

/** Tries the query as typed, then corrected, then partially. Returns the sorted matches and the last search. */
const rankMatches = async <Row extends Candidate>(
  db: Database,
  viewerId: string | null,
  target: SearchTarget<Row, unknown>,
  query: ParsedQuery,
): Promise<{ matches: Match<Row>[]; search: TokenSearch }> => {
  const findMatches = async (
    search: TokenSearch,
    isRelaxed: boolean,
  ): Promise<Match<Row>[]> => {
    const rows = await target.loadTopRows(db, {
      viewerId,
      // The literal search has found the exact matches.
      key: isRelaxed ? null : query.key,
      ...unzipAlbumKeys(isRelaxed ? [] : query.albumKeys),
      ...search,
    });
    return rows.map(row => ({
      id: row.id,
      score:
        target.scoreRow(query, row) - (isRelaxed ? RELAXED_MATCH_PENALTY : 0),
      row,
    }));
  };

  let search = buildLiteralSearch(query);
  let matches = await findMatches(search, false);
  if (!isConclusive(query, matches)) {
    const usages = await loadWordUsages(db, query.words);
    search = await buildCorrectedSearch(db, query, usages);
    const literalIds = matches.map(match => match.id);
    const correctedMatches = await findMatches(search, true);
    matches.push(
      ...correctedMatches.filter(({ id }) => !literalIds.includes(id)),
    );
    const partialSearch =
      matches.length === 0 && buildPartialSearch(query, usages);
    if (partialSearch) {
      search = partialSearch;
      matches = await findMatches(search, true);
    }
  }
  return { matches: matches.sort(comparePositions), search };
};

export const searchRanked = async <Row extends Candidate, Item>(
  db: Database,
  viewerId: string | null,
  target: SearchTarget<Row, Item>,
  { q, cursor, limit }: SearchQuery,
): Promise<Page<Item>> => {
  const [score, id] = decodeCursor(cursor, cursorSchema) ?? [Infinity, '0'];
  const query = parseQuery(q);
  if (query.words.length === 0) {
    return { items: [], nextCursor: null };
  }
  const { matches, search } = await rankMatches(db, viewerId, target, query);
  const pageMatches = matches.filter(
    match => comparePositions({ score, id }, match) < 0,
  );
  if (pageMatches.length <= limit && matches.length >= RANKED_MATCH_COUNT) {
    const rows = await target.loadRemainingRows(db, {
      viewerId,
      rankedIds: matches.map(match => match.id),
      afterTier:
        CATALOGUE_TIERS.find(tier => score === UNRANKED_SCORE - tier) ??
        CATALOGUE_TIERS[0] - 1,
      afterId: id,
      rowCount: limit + 1,
      ...search,
    });
    pageMatches.push(
      ...rows
        .map(row => ({ id: row.id, score: UNRANKED_SCORE - row.tier, row }))
        .sort(comparePositions),
    );
  }
  return buildPage(
    pageMatches,
    limit,
    match => target.mapRow(match.row),
    match => [match.score, match.id],
  );
};

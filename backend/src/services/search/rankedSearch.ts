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
import { createTokenSearch, RANKED_MATCH_COUNT } from './candidates';
import { buildLiteralQuery, type ParsedQuery, parseQuery } from './parsedQuery';
import { buildCorrectedQuery, buildPartialQuery } from './relaxedQueries';
import type { RowLoaders } from './rowLoaders';
import type { Candidate } from './scoring';
import { CATALOGUE_TIERS } from './searchIndex';

const RELAXED_MATCH_PENALTY = 4;
/** The score of an unranked match, by tier. Every ranked match scores higher. */
const UNRANKED_SCORES = CATALOGUE_TIERS.map(tier => -100 - tier);
const CONCLUSIVE_WORD_COUNT = 3;
const CONCLUSIVE_MATCH_COUNT = 5;

// With a null viewer PostgreSQL would prefer a custom plan, and replan every search by a guest.
const GUEST_ID = '00000000-0000-0000-0000-000000000000';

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
    ({ row }) => row.tier === 0 || words.length >= CONCLUSIVE_WORD_COUNT,
  );

/** Tries the query as typed, then corrected, then partially. Returns the sorted matches and the last tsquery. */
const rankMatches = async <Row extends Candidate>(
  db: Database,
  viewerId: string | null,
  target: SearchTarget<Row, unknown>,
  query: ParsedQuery,
): Promise<{ matches: Match<Row>[]; tokenQuery: string }> => {
  const findMatches = async (
    tokenQuery: string,
    penalty: number,
  ): Promise<Match<Row>[]> => {
    const rows = await target.loadTopRows(db, {
      viewerId: viewerId ?? GUEST_ID,
      key: query.key,
      ...unzipAlbumKeys(query.albumKeys),
      ...createTokenSearch(tokenQuery, query.words.length),
    });
    return rows.map(row => ({
      id: row.id,
      score: target.scoreRow(query, row) - penalty,
      row,
    }));
  };

  let tokenQuery = buildLiteralQuery(query);
  let matches = await findMatches(tokenQuery, 0);
  if (!isConclusive(query, matches)) {
    tokenQuery = await buildCorrectedQuery(db, query);
    const literalIds = matches.map(match => match.id);
    const correctedMatches = await findMatches(
      tokenQuery,
      RELAXED_MATCH_PENALTY,
    );
    matches.push(
      ...correctedMatches.filter(({ id }) => !literalIds.includes(id)),
    );
  }
  const partialQuery = matches.length === 0 && buildPartialQuery(query);
  if (partialQuery) {
    tokenQuery = partialQuery;
    matches = await findMatches(tokenQuery, RELAXED_MATCH_PENALTY);
  }
  return { matches: matches.sort(comparePositions), tokenQuery };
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
  const { matches, tokenQuery } = await rankMatches(
    db,
    viewerId,
    target,
    query,
  );
  const pageMatches = matches.filter(
    match => comparePositions({ score, id }, match) < 0,
  );
  if (pageMatches.length <= limit && matches.length >= RANKED_MATCH_COUNT) {
    const rows = await target.loadRemainingRows(db, {
      viewerId: viewerId ?? GUEST_ID,
      rankedIds: matches.map(match => match.id),
      afterTier: UNRANKED_SCORES.indexOf(score),
      afterId: id,
      rowCount: limit + 1,
      ...createTokenSearch(tokenQuery, query.words.length),
    });
    pageMatches.push(
      ...rows
        .map(row => ({ id: row.id, score: UNRANKED_SCORES[row.tier]!, row }))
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

import type { SearchQuery } from '@fullspin/contract/catalogue';
import type { Page } from '@fullspin/contract/pages';
import { z } from 'zod';

import {
  buildPage,
  cursorBigintSchema,
  decodeCursor,
} from '../../core/cursors';
import type { Database } from '../../db/database';
import {
  findBestMatches,
  type Position,
  type SearchTarget,
} from './bestMatches';
import { RANKED_MATCH_COUNT } from './candidates';
import { parseQuery } from './parsedQuery';
import type { Candidate } from './scoring';
import { CATALOGUE_TIERS } from './searchIndex';

/** An unranked match scores this minus its tier. Every ranked match scores higher. */
const UNRANKED_SCORE = -100;

const cursorSchema = z.tuple([z.number(), cursorBigintSchema]);

const comparePositions = (first: Position, second: Position): number =>
  second.score - first.score || Number(first.id) - Number(second.id);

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
  const { matches, search } = await findBestMatches(
    db,
    viewerId,
    target,
    query,
  );
  const pageMatches = matches
    .filter(match => comparePositions({ score, id }, match) < 0)
    .sort(comparePositions);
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

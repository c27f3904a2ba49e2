import { type RawBuilder, sql } from 'kysely';

import type { Bindable, Bindables } from '../../db/precompiledQuery';
import {
  CATALOGUE_TIERS,
  LAST_TIER,
  MEMBER_ADDED_TIER,
  type SearchTableName,
} from './searchIndex';
import type { TokenSearch } from './tokenSearch';

/** The number of token matches, taken by weight, that are ranked. Later pages list the rest. */
export const RANKED_MATCH_COUNT = 40;
export const EXACT_MATCH_LIMIT = sql.lit(20);
const MEMBER_ADDED_MAX_COUNT = 500;

/** Selects the columns `id`, `tier` and `is_exact`. */
export type CandidatesQuery = RawBuilder<unknown>;

// The tier is a literal, so that a generic plan can use its partial index.
// `is true` keeps the row filter from becoming an index condition.
const selectTierMatches = (
  tableName: SearchTableName,
  search: Bindables<TokenSearch>,
  tier: number,
): RawBuilder<unknown> => sql`
  select id, tier, false as is_exact from ${sql.raw(`${tableName} where tier = ${tier}`)}
  and tokens @@ ${search.leadQuery}::tsquery
  and tokens @@ ${search.otherQuery}::tsquery
  and (tokens @@ ${search.tokenQuery}::tsquery) is true
  and ${tier === LAST_TIER ? search.readsLastTier : sql.lit(true)}
`;

/** Concatenates the catalogue's tiers up to `limit` rows. A tier is read only if the earlier ones have too few. */
const concatenateTiers = (
  selectTier: (tier: number) => RawBuilder<unknown>,
  limit: Bindable<number>,
): RawBuilder<unknown> => {
  const tierQueries = CATALOGUE_TIERS.map(
    tier => sql`(${selectTier(tier)} limit ${limit})`,
  );
  return sql`${sql.join(tierQueries, sql` union all `)} limit ${limit}`;
};

/** Selects the exact matches and the heaviest token matches. */
export const selectTopCandidates = (
  tableName: SearchTableName,
  search: Bindables<TokenSearch>,
  exactIdsQuery: RawBuilder<unknown>,
): CandidatesQuery => {
  const selectByWeight = (tier: number): RawBuilder<unknown> =>
    sql`${selectTierMatches(tableName, search, tier)} order by weight desc, id`;
  // The last tier's weights are all low, so sorting would read every match for little gain.
  const selectTier = (tier: number): RawBuilder<unknown> =>
    tier === LAST_TIER
      ? selectTierMatches(tableName, search, tier)
      : selectByWeight(tier);
  return sql`
    select id, min(tier) as tier, bool_or(is_exact) as is_exact from (
      select id, 0 as tier, true as is_exact from (${exactIdsQuery}) as exact_matches
      union all
      (${concatenateTiers(selectTier, sql.lit(RANKED_MATCH_COUNT))})
      union all
      (${selectByWeight(MEMBER_ADDED_TIER)} limit ${sql.lit(MEMBER_ADDED_MAX_COUNT)})
    ) as matches group by id
  `;
};

export interface RemainingSearch extends TokenSearch {
  rankedIds: string[];
  afterTier: number;
  afterId: string;
  rowCount: number;
}

/** Selects the catalogue's token matches, except `rankedIds`, in tier and id order. */
export const selectRemainingCandidates = (
  tableName: SearchTableName,
  search: Bindables<RemainingSearch>,
): CandidatesQuery =>
  concatenateTiers(
    tier => sql`
      select * from (${selectTierMatches(tableName, search, tier)} offset 0) as matches
      where (tier, id) > (${search.afterTier}, ${search.afterId}) and id <> all(${search.rankedIds})
      order by id
    `,
    search.rowCount,
  );

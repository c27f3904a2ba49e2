import { type RawBuilder, sql } from 'kysely';

import type { Bindable, Bindables } from '../../db/precompiledQuery';
import {
  CATALOGUE_TIERS,
  MEMBER_ADDED_TIER,
  type SearchTableName,
} from './searchIndex';
import { removePrefixScans } from './tokens';

/** The number of token matches, taken by weight, that are ranked. Later pages list the rest. */
export const RANKED_MATCH_COUNT = 40;
const MEMBER_ADDED_MAX_COUNT = 500;

/** Selects the columns `id`, `tier` and `is_exact`. */
export type CandidatesQuery = RawBuilder<unknown>;

/** Both fields are tsquery literals. */
export interface TokenSearch {
  tokenQuery: string;
  /** Matches a superset of `tokenQuery`. */
  indexQuery: string;
}

// GIN reads all matches of a prefix scan, however rare the other words are, so it is left to the row filter.
export const createTokenSearch = (
  tokenQuery: string,
  wordCount: number,
): TokenSearch => ({
  tokenQuery,
  indexQuery: wordCount > 1 ? removePrefixScans(tokenQuery) : tokenQuery,
});

// The tier is a literal, so that a generic plan can use its partial index. The subqueries
// hide the parameters from the planner, which then keeps that plan instead of replanning.
// `is true` keeps the row filter from becoming an index condition.
const selectTierMatches = (
  tableName: SearchTableName,
  { tokenQuery, indexQuery }: Bindables<TokenSearch>,
  tier: number,
): RawBuilder<unknown> => sql`
  select id, tier, false as is_exact from ${sql.raw(`${tableName} where tier = ${tier}`)}
  and tokens @@ (select ${indexQuery}::tsquery)
  and (tokens @@ (select ${tokenQuery}::tsquery)) is true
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
  return sql`
    select id, min(tier) as tier, bool_or(is_exact) as is_exact from (
      select id, 0 as tier, true as is_exact from (${exactIdsQuery}) as exact_matches
      union all
      (${concatenateTiers(selectByWeight, sql.lit(RANKED_MATCH_COUNT))})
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

import { type RawBuilder, sql } from 'kysely';

import {
  CATALOGUE_TIERS,
  MEMBER_ADDED_TIER,
  type SearchTableName,
} from './searchIndex';

/** The number of token matches, taken by weight, that are ranked. Later pages list the rest by id. */
export const RANKED_MATCH_COUNT = 40;
const MEMBER_ADDED_MAX_COUNT = 500;

/** Selects the columns `id`, `tier` and `is_exact`. */
export type CandidatesQuery = RawBuilder<unknown>;

// The tier is a literal, so that a generic plan can use its partial index. The subquery
// hides `tokenQuery` from the planner, which then keeps that plan instead of replanning.
const selectTierMatches = (
  tableName: SearchTableName,
  tier: number,
  tokenQuery: string,
): RawBuilder<unknown> => sql`
  select id, tier, false as is_exact from ${sql.raw(`${tableName} where tier = ${tier}`)}
  and tokens @@ (select ${tokenQuery}::tsquery)
`;

/** Selects the exact matches and the heaviest token matches. A tier is read only if the earlier ones have too few. */
export const selectTopCandidates = (
  tableName: SearchTableName,
  tokenQuery: string,
  exactIdsQuery: RawBuilder<unknown>,
): CandidatesQuery => {
  const limit = sql.lit(RANKED_MATCH_COUNT);
  const tierQueries = CATALOGUE_TIERS.map(
    tier =>
      sql`(${selectTierMatches(tableName, tier, tokenQuery)} order by weight desc, id limit ${limit})`,
  );
  return sql`
    select id, min(tier) as tier, bool_or(is_exact) as is_exact from (
      select id, 0 as tier, true as is_exact from (${exactIdsQuery}) as exact_matches
      union all
      (${sql.join(tierQueries, sql` union all `)} limit ${limit})
      union all
      (
        ${selectTierMatches(tableName, MEMBER_ADDED_TIER, tokenQuery)}
        order by weight desc, id limit ${sql.lit(MEMBER_ADDED_MAX_COUNT)}
      )
    ) as matches group by id
  `;
};

/** Selects the catalogue's token matches after `afterId`, except `rankedIds`. */
export const selectRemainingCandidates = (
  tableName: SearchTableName,
  tokenQuery: string,
  rankedIds: string[],
  afterId: string,
  limit: number,
): CandidatesQuery => sql`
  select * from (
    ${sql.join(
      CATALOGUE_TIERS.map(tier =>
        selectTierMatches(tableName, tier, tokenQuery),
      ),
      sql` union all `,
    )}
    offset 0
  ) as matches
  where id > ${afterId} and id <> all(${rankedIds}) order by id limit ${limit}
`;

import {
  type AliasedRawBuilder,
  type RawBuilder,
  type Selectable,
  sql,
} from 'kysely';

import type { Tables } from './tables';

/**
 * A lateral subquery, aliased as `table`, of the row that matches `keyCondition`. It is one index lookup
 * per outer row, whereas a plain join that is planned while `table` is small keeps scanning all of it.
 */
export const lookUpRow = <Table extends keyof Tables>(
  table: Table,
  keyCondition: RawBuilder<unknown>,
): AliasedRawBuilder<Selectable<Tables[Table]>, Table> =>
  sql<
    Selectable<Tables[Table]>
  >`(select * from ${sql.table(table)} where ${keyCondition} offset 0)`.as(
    table,
  );

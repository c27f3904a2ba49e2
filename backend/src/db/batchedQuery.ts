import { type ColumnDataType, type Expression, sql } from 'kysely';

import { batchCalls } from '../core/batching';
import { groupBy } from '../core/collections';
import type { Database } from './database';
import {
  type Bindables,
  type PrecompiledQuery,
  precompileQuery,
} from './precompiledQuery';

/** One connection runs a whole batch, so larger batches of pages would leave the database's other cores idle. */
export const PAGE_BATCH_SIZE = 4;

interface BatchOptions<Values> {
  valueTypes: Record<keyof Values, ColumnDataType>;
  maxBatchSize?: number;
}

/**
 * Like `precompileQuery`, for a read whose concurrent calls share one round trip. The statement runs
 * the query once per call, as a lateral subquery. An error fails every call of the batch, so the
 * values must be valid for `valueTypes`.
 */
export const precompileBatchedQuery = <Values, Row>(
  { valueTypes, maxBatchSize }: BatchOptions<NoInfer<Values>>,
  buildQuery: (db: Database, values: Bindables<Values>) => Expression<Row>,
): PrecompiledQuery<Values, Row> => {
  const valueEntries = Object.entries<ColumnDataType>(valueTypes);
  const columnDefinitions = valueEntries.map(
    ([name, type]) => sql`${sql.id(name)} ${sql.raw(type)}`,
  );
  const columnReferences = Object.fromEntries(
    valueEntries.map(([name]) => [name, sql.id('calls', name)]),
  ) as Bindables<Values>;
  const loadRows = precompileQuery(
    (db, { callsJson }: Bindables<{ callsJson: string }>) =>
      sql<Row & { call_index: number }>`
        select call_index, results.*
        from json_to_recordset(${callsJson}) as calls (call_index integer, ${sql.join(columnDefinitions)}),
          lateral (select * from ${buildQuery(db, columnReferences)} as query offset 0) as results`,
  );

  const createLoader = (db: Database): ((values: Values) => Promise<Row[]>) =>
    batchCalls(async (calls: readonly Values[]) => {
      const callsJson = JSON.stringify(
        calls.map((values, index) => ({ call_index: index, ...values })),
      );
      const rows = await loadRows(db, { callsJson });
      const rowsByCallIndex = groupBy(rows, row => row.call_index);
      return calls.map((_values, index) => rowsByCallIndex.get(index) ?? []);
    }, maxBatchSize);

  const loaders = new WeakMap<Database, ReturnType<typeof createLoader>>();
  return (db, values) => {
    const loader = loaders.get(db) ?? createLoader(db);
    loaders.set(db, loader);
    return loader(values);
  };
};

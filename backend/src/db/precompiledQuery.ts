import { type CompiledQuery, type Expression, sql } from 'kysely';

import type { Database } from './database';

/** A value, or its placeholder in a precompiled query. */
export type Bindable<Value> = Value | Expression<Value>;

export type Bindables<Values> = {
  [Name in keyof Values]: Bindable<Values[Name]>;
};

export type PrecompiledQuery<Values, Row> = (
  db: Database,
  values: Values,
) => Promise<Row[]>;

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

const PLACEHOLDERS = new Proxy(
  {},
  { get: (_target, name) => sql.val(new Placeholder(name)) },
);

/**
 * Returns a function that runs the query with `values`. `buildQuery` is called only once, with a
 * placeholder for each value, because building a query can take longer than running it.
 */
export const precompileQuery = <Values, Row>(
  buildQuery: (
    db: Database,
    placeholders: Bindables<Values>,
  ) => { compile(db: Database): CompiledQuery<Row> },
): PrecompiledQuery<Values, Row> => {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= buildQuery(db, PLACEHOLDERS as Bindables<Values>).compile(db);
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder
        ? values[parameter.name as keyof Values]
        : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
};

import pg from 'pg';

const MAX_PREPARED_STATEMENT_COUNT = 500;
const statementNames = new Map<string, string>();

const getStatementName = (text: string): string | undefined => {
  if (
    !statementNames.has(text) &&
    statementNames.size < MAX_PREPARED_STATEMENT_COUNT
  ) {
    statementNames.set(text, `fullspin_${statementNames.size}`);
  }
  return statementNames.get(text);
};

/** A client that names each parameterized statement, so that a connection parses it once. */
export class PreparingClient extends pg.Client {
  // `never` is the only return type that is assignable to all of pg's overloads.
  override query(...args: unknown[]): never {
    const [text, values] = args;
    if (
      typeof text === 'string' &&
      Array.isArray(values) &&
      values.length > 0
    ) {
      args[0] = { name: getStatementName(text), text };
    }
    return Reflect.apply(super.query, this, args) as never;
  }
}

import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

const DEFAULT_SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Builds the address that `psql` uses without arguments. pg reads PGPASSWORD and ~/.pgpass itself. */
const getLocalServerUrl = (): string => {
  const port = process.env.PGPORT || '5432';
  const host =
    process.env.PGHOST ||
    DEFAULT_SOCKET_DIRECTORIES.find(directory =>
      existsSync(`${directory}/.s.PGSQL.${port}`),
    ) ||
    'localhost';
  return `postgres://${encodeURIComponent(host)}:${port}/postgres`;
};

const getServerUrl = (): URL => {
  const url = new URL(process.env.DATABASE_URL || getLocalServerUrl());
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return url;
};

/** Returns the URL of `databaseName` on the server named by DATABASE_URL, or on the local server. */
export const getDatabaseUrl = (databaseName: string): string => {
  const url = getServerUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
};

/** Runs one statement on the server, outside Fullspin's databases. */
export const queryServer = async (
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> => {
  const client = new pg.Client({
    connectionString: getServerUrl().href,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${message || code}). Set DATABASE_URL=postgres://user:password@host:5432/postgres to use another server.`,
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
};

export const hasDatabase = async (databaseName: string): Promise<boolean> => {
  const result = await queryServer(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  return result.rowCount === 1;
};

export const createDatabase = async (
  databaseName: string,
  templateName: string = 'template0',
): Promise<void> => {
  await queryServer(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
};

export const dropDatabase = async (databaseName: string): Promise<void> => {
  await queryServer(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
};

export const renameDatabase = async (
  databaseName: string,
  newName: string,
): Promise<void> => {
  await queryServer(
    `alter database ${pg.escapeIdentifier(databaseName)} rename to ${pg.escapeIdentifier(newName)}`,
  );
};

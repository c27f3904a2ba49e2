import { randomBytes } from 'node:crypto';

import { afterEach, expect, inject, test, vi } from 'vitest';

import { createDatabaseOnce } from '../database/createOnce';
import { dropDatabase, hasDatabase } from '../database/server';

const databaseName = `${inject('templateName')}_${randomBytes(4).toString('hex')}`;

afterEach(() => dropDatabase(databaseName));

test('an existing database is not populated again', async () => {
  const populate = vi.fn();

  await createDatabaseOnce(databaseName, populate);
  await createDatabaseOnce(databaseName, populate);

  expect(populate).toHaveBeenCalledOnce();
});

test('an interrupted run leaves no database, and the next run completes', async () => {
  await expect(
    createDatabaseOnce(databaseName, () =>
      Promise.reject(new Error('interrupted')),
    ),
  ).rejects.toThrow('interrupted');
  expect(await hasDatabase(databaseName)).toBe(false);

  await createDatabaseOnce(databaseName, async () => {});

  expect(await hasDatabase(databaseName)).toBe(true);
});

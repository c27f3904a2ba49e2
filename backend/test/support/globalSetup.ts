import { randomBytes } from 'node:crypto';

import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../../dev/database/server';
import { createLogger } from '../../src/core/logger';
import { connectDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';

/** Migrates one template database per run. Each test file clones it. */
export default async function createTemplateDatabase({ provide }) {
  const templateName = `fullspin_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(templateName);
  const logger = createLogger('error');
  const connection = connectDatabase(getDatabaseUrl(templateName), logger);
  try {
    await migrateDatabase(connection, logger).finally(() =>
      connection.pool.end(),
    );
  } catch (error) {
    await dropDatabase(templateName);
    throw error;
  }
  provide('templateName', templateName);
  return () => dropDatabase(templateName);
}

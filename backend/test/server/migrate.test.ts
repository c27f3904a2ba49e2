import { expect, inject, test } from 'vitest';

import { getDatabaseUrl } from '../../../dev/database/server';
import { createLogger } from '../../src/core/logger';
import { connectDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';

test('the error for a missing database names the setting', async () => {
  const logger = createLogger('error');
  const databaseUrl = getDatabaseUrl(`${inject('templateName')}_missing`);

  await expect(
    migrateDatabase(connectDatabase(databaseUrl, logger), logger),
  ).rejects.toThrow(/^DATABASE_URL .*_missing/);
});

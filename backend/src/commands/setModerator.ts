import { parseArgs } from 'node:util';

import { configSchema, parseConfig } from '../core/config';
import { createLogger } from '../core/logger';
import { runCommand } from '../core/runCommand';
import { connectDatabase } from '../db/database';
import { setUserRole } from '../services/moderation/roles';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { revoke: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [handle] = positionals;
  if (!handle || positionals.length > 1) {
    throw new Error('Usage: npm run moderator -- HANDLE [--revoke]');
  }

  const { DATABASE_URL } = parseConfig(
    configSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  const { db, pool } = connectDatabase(DATABASE_URL, createLogger('warn'));
  const role = values.revoke ? 'user' : 'moderator';
  await setUserRole(db, handle, role);
  await pool.end();
  console.log(`${handle} now has the role "${role}"`);
});

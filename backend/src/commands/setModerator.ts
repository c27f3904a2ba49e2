import { parseArgs } from 'node:util';

import { runCommand } from '../core/runCommand';
import { setUserRole } from '../services/moderation/roles';
import { runWithDatabase } from './support/commandContext';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { revoke: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [handle] = positionals;
  if (!handle || positionals.length > 1) {
    throw new Error('Usage: npm run moderator -- HANDLE [--revoke]');
  }

  const role = values.revoke ? 'user' : 'moderator';
  await runWithDatabase(db => setUserRole(db, handle, role));
  console.log(`${handle} now has the role "${role}"`);
});

import { runCommand } from '@fullspin/backend/core/runCommand';

import { queryServer } from './server';

await runCommand(async () => {
  await queryServer('select');
});

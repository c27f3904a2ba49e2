import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';

import getPort from 'get-port';

import { dropDatabase } from '../database/server';
import { resolveRepositoryPath } from '../paths';

/** Runs the launcher on free ports and a new database, until it prints its banner or exits. */
export const startLauncher = async (overrides = {}) => {
  const databaseName = `fullspin_dev_test_${randomBytes(4).toString('hex')}`;
  const settings = {
    PORT: await getPort(),
    WEB_PORT: await getPort(),
    RCT_METRO_PORT: await getPort(),
    DEV_DATABASE_NAME: databaseName,
    ...overrides,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: resolveRepositoryPath(),
    env: {
      ...process.env,
      NODE_ENV: undefined,
      NODE_NO_WARNINGS: '1',
      ...settings,
    },
  });
  const output = { stdout: '', stderr: '' };
  const closed = once(child, 'close');
  child.stderr.on('data', chunk => (output.stderr += chunk));
  await new Promise(resolve => {
    closed.then(resolve);
    child.stdout.on('data', chunk => {
      output.stdout += chunk;
      if (output.stdout.includes('Fullspin is running')) {
        resolve();
      }
    });
  });
  return {
    ...output,
    settings,
    exitCode: child.exitCode,
    stop: async () => {
      child.kill('SIGINT');
      await closed;
      await dropDatabase(databaseName);
      await dropDatabase(`staging_${databaseName}`);
      await rm(resolveRepositoryPath('.data', databaseName), {
        recursive: true,
        force: true,
      });
    },
  };
};

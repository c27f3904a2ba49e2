import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { sql } from 'kysely';
import { afterAll, expect, onTestFailed, onTestFinished, test } from 'vitest';

import { resolveRepositoryPath } from '../../../dev/paths';
import { createAlbum } from '../support/albumFactory';
import { connectMember } from '../support/chat';
import { buildLogInput, createMember } from '../support/factories';
import {
  holdLocks,
  POLL_OPTIONS,
  waitForBlockedQueries,
} from './support/connections';
import { createDeployment } from './support/deployment';

const deployment = await createDeployment();
afterAll(deployment.dispose);

test('a request in progress finishes, even if SIGTERM arrives twice', async () => {
  const api = await deployment.startInstance();
  const member = await createMember(api);
  const input = buildLogInput(await createAlbum(api));
  const releaseLocks = await holdLocks(api.db, sql`lock logs in share mode`);
  const response = member.post('/logs', input);
  await waitForBlockedQueries(api.db, 1);

  const exitStatus = api.stop();
  await expect
    .poll(() => api.logLines.join(), POLL_OPTIONS)
    .toContain('Shutting down');
  api.child.kill();
  await releaseLocks();

  expect((await response).status).toBe(200);
  expect(await exitStatus).toBe(0);
});

test('a socket whose peer is unresponsive does not fail the shutdown', async () => {
  const api = await deployment.startInstance();
  const { socket } = await connectMember(api.url, await createMember(api));
  onTestFinished(() => socket.terminate());

  socket.pause();

  expect(await api.stop()).toBe(0);
});

test('SIGTERM to `npm start` shuts the API down', async () => {
  const npm = spawn('npm', ['start'], {
    cwd: resolveRepositoryPath(),
    env: {
      ...process.env,
      ...deployment.settings,
      MAIL_FROM: 'fullspin@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  let output = '';
  npm.stdout.on('data', chunk => (output += chunk));
  await expect.poll(() => output, POLL_OPTIONS).toContain('listening at');
  onTestFailed(() => process.kill(Number(/"pid":(\d+)/.exec(output)[1])));

  npm.kill();

  expect(await once(npm, 'exit')).toEqual([0, null]);
});

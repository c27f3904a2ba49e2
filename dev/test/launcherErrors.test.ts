import { once } from 'node:events';
import { createServer } from 'node:net';

import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';

import { startLauncher } from './launcherProcess';

const getErrorLines = async overrides => {
  const launcher = await startLauncher(overrides);
  await launcher.stop();
  expect(launcher.exitCode).toBe(1);
  return launcher.stderr.trim().split('\n');
};

test('an unreachable database server is reported in one line', async () => {
  const port = await getPort();

  expect(
    await getErrorLines({
      DATABASE_URL: `postgres://app@127.0.0.1:${port}/postgres`,
    }),
  ).toEqual([
    expect.stringMatching(`at 127.0.0.1:${port} .* Set DATABASE_URL=`),
  ]);
});

test('a busy port is reported in one line that names its setting', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  expect(await getErrorLines({ WEB_PORT: port })).toEqual([
    `Port ${port} is not available (EADDRINUSE). Set WEB_PORT to use another.`,
  ]);
});

test('a database name without the development prefix is refused', async () => {
  expect(
    await getErrorLines({ DEV_DATABASE_NAME: 'fullspin_test_refused' }),
  ).toEqual([
    expect.stringContaining('DEV_DATABASE_NAME must be fullspin_dev'),
  ]);
});

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { createModerator } from '../support/reportFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();

const runModeratorCommand = (...args) =>
  promisify(execFile)('npm', ['run', '--silent', 'moderator', '--', ...args], {
    env: { ...process.env, DATABASE_URL: api.context.databaseUrl },
  });

test('the command appoints a moderator', async () => {
  const member = await createMember(api);

  await runModeratorCommand(member.handle);

  expect((await member.get('/moderation/reports')).status).toBe(200);
});

test('--revoke removes the role', async () => {
  const moderator = await createModerator(api);

  await runModeratorCommand(moderator.handle, '--revoke');

  expect((await moderator.get('/moderation/reports')).status).toBe(403);
});

test('an unknown handle fails with one line', async () => {
  await expect(runModeratorCommand('nobody')).rejects.toMatchObject({
    code: 1,
    stderr: 'User with handle "nobody" not found\n',
  });
});

import { once } from 'node:events';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

import { createAlbum } from '../support/albumFactory';
import {
  buildSendFrame,
  connectMember,
  createConversation,
} from '../support/chat';
import { buildLogInput } from '../support/factories';
import { startImport } from '../support/importClient';
import { POLL_OPTIONS } from './support/connections';
import { createDeployment } from './support/deployment';

const PASSWORD = 'confidential-password';
const TEXT = 'confidential-text';

/** Omits the process id and the host name, which could equal a code by chance. */
const readLog = api =>
  api.logLines.join('\n').replaceAll(/"pid":\d+,"hostname":"[^"]*"/g, '');

test('no log line holds a token, code, password or message when requests succeed', async () => {
  const deployment = await createDeployment();
  onTestFinished(deployment.dispose);
  const api = await deployment.startInstance();
  const { sender, threadId } = await createConversation(api);
  const { email } = sender;
  const connection = await connectMember(api.url, sender);
  await api.guest.post('/auth/code', { email });
  const code = deployment.getLatestCode(email);

  connection.sendFrame(buildSendFrame(threadId, TEXT));
  await connection.takeFrame('message.new');
  await sender.put('/auth/password', { code, newPassword: PASSWORD });
  const { body: session } = await api.guest.post('/auth/verify', {
    email,
    password: PASSWORD,
  });
  const { status, body: newSession } = await api.guest.post('/auth/refresh', {
    refreshToken: session.refreshToken,
  });
  await api.stop();

  const log = readLog(api);
  const tokens = [session, newSession].flatMap(
    ({ accessToken, refreshToken }) => [accessToken, refreshToken],
  );
  expect(status).toBe(200);
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(
    [...tokens, PASSWORD, TEXT].filter(secret => log.includes(secret)),
  ).toEqual([]);
});

test('no log line holds a token, code, password, address or message when writes fail', async () => {
  const deployment = await createDeployment();
  onTestFinished(deployment.dispose);
  const api = await deployment.startInstance();
  const { sender, threadId } = await createConversation(api);
  const { email, accessToken, refreshToken } = sender;
  const connection = await connectMember(api.url, sender);
  await api.guest.post('/auth/code', { email });
  const code = deployment.getLatestCode(email);
  // PostgreSQL reports a check violation with the whole failing row.
  for (const table of ['accounts', 'refresh_tokens', 'reviews', 'messages']) {
    await sql`alter table ${sql.table(table)} add check (false) not valid`.execute(
      api.db,
    );
  }

  await sender.put('/auth/password', { code, newPassword: PASSWORD });
  await api.guest.post('/auth/verify', { email, password: PASSWORD });
  await api.guest.post('/auth/verify', Buffer.from(`{"password":${PASSWORD}`));
  await api.guest.post('/auth/refresh', { refreshToken });
  await sender.post(
    `/logs?token=${accessToken}`,
    buildLogInput(await createAlbum(api), { review: { body: TEXT } }),
  );
  await once(new WebSocket(`${api.url}/health?token=${accessToken}`), 'close');
  connection.sendFrame(buildSendFrame(threadId, TEXT));
  await connection.takeFrame('error');
  await startImport(sender, ['Artist,Album,Review', `Low,Trust,${TEXT}`]);
  await expect
    .poll(() => api.logLines.join(), POLL_OPTIONS)
    .toContain('Failed task');
  await api.stop();

  const log = readLog(api);
  expect(log.match(/Request failed|Frame failed/g)).toHaveLength(4);
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(
    [
      accessToken,
      refreshToken,
      email,
      PASSWORD,
      TEXT,
      deployment.settings.TOKEN_SECRET,
    ].filter(secret => log.includes(secret)),
  ).toEqual([]);
});

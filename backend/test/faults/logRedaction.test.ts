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

test('no log line holds a token, code, password, address or message, even when writes fail', async () => {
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

  // A process id or a host name could equal the code by chance.
  const log = api.logLines
    .join('\n')
    .replaceAll(/"pid":\d+,"hostname":"[^"]*"/g, '');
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

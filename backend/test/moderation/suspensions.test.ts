import { expect, test } from 'vitest';

import { connectMember } from '../support/chat';
import { createMember, updateProfileRow } from '../support/factories';
import {
  createModerator,
  createOpenReport,
  postResolution,
} from '../support/reportFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const apiUrl = await api.server.listen({ host: '127.0.0.1', port: 0 });
const moderator = await createModerator(api);

const createSuspendedMember = async () => {
  const { author, report } = await createOpenReport(api, 'profile');
  await postResolution(moderator, report, { suspendAuthor: true });
  return author;
};

test("a suspended member's next write is refused", async () => {
  const member = await createSuspendedMember();

  const { status, body } = await member.patch('/profile', { bio: '' });

  expect(status).toBe(403);
  expect(body.error.status).toBe('suspended');
});

test("suspending closes the member's socket", async () => {
  const { author, report } = await createOpenReport(api, 'profile');
  const connection = await connectMember(apiUrl, author);

  await postResolution(moderator, report, { suspendAuthor: true });

  expect(await connection.closeCode).toBe(1008);
});

test("ending a suspension closes the member's socket", async () => {
  const member = await createMember(api);
  await updateProfileRow(api, member, { status: 'suspended' });
  const connection = await connectMember(apiUrl, member);

  await moderator.delete(`/moderation/suspensions/${member.id}`);

  expect(await connection.closeCode).toBe(1008);
});

test('a suspended member is listed', async () => {
  const member = await createSuspendedMember();

  const { body } = await moderator.get('/moderation/suspensions');

  expect(body.items.map(({ id }) => id)).toContain(member.id);
});

test('ending a suspension allows writes again', async () => {
  const member = await createSuspendedMember();

  await moderator.delete(`/moderation/suspensions/${member.id}`);

  expect((await member.patch('/profile', { bio: '' })).status).toBe(200);
});

test('ending a suspension does not cancel a deletion', async () => {
  const member = await createSuspendedMember();
  await updateProfileRow(api, member, { status: 'deleting' });

  await moderator.delete(`/moderation/suspensions/${member.id}`);

  expect((await member.get('/profile')).body.error.status).toBe('deleting');
});

import { afterEach, expect, test, vi } from 'vitest';

import { deleteExpiredCredentials } from '../../src/services/auth/expiry';
import { createMember } from '../support/factories';
import { createTestApi } from '../support/testApi';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const api = await createTestApi();

const postRefresh = ({ refreshToken }) =>
  api.guest.post('/auth/refresh', { refreshToken });
const advanceClock = durationMs => vi.setSystemTime(Date.now() + durationMs);

afterEach(() => vi.useRealTimers());

test('a refresh returns a working access token and a new refresh token', async () => {
  const member = await createMember(api);

  const { body: tokens } = await postRefresh(member);

  expect(tokens.refreshToken).not.toBe(member.refreshToken);
  expect(
    (await api.createClient(tokens.accessToken).get('/profile')).body.id,
  ).toBe(member.id);
});

test('a refresh can be repeated until its successor is used', async () => {
  const member = await createMember(api);
  await postRefresh(member);

  const { body: tokens } = await postRefresh(member);

  expect((await postRefresh(tokens)).status).toBe(200);
});

test('presenting a token after its successor was used ends the session', async () => {
  const member = await createMember(api);
  const { body: secondTokens } = await postRefresh(member);
  const { body: thirdTokens } = await postRefresh(secondTokens);

  expect((await postRefresh(member)).status).toBe(401);
  expect((await postRefresh(thirdTokens)).status).toBe(401);
});

test('sign-out invalidates the access token on the next request', async () => {
  const member = await createMember(api);

  await api.guest.post('/auth/sign-out', { refreshToken: member.refreshToken });

  expect((await member.get('/profile')).status).toBe(401);
});

test('an access token expires after 15 minutes', async () => {
  const member = await createMember(api);
  advanceClock(14 * MINUTE_MS);
  expect((await member.get('/profile')).status).toBe(200);

  advanceClock(2 * MINUTE_MS);

  expect((await member.get('/profile')).status).toBe(401);
});

test('a refresh token expires after 30 days', async () => {
  const member = await createMember(api);

  advanceClock(30 * DAY_MS + MINUTE_MS);

  expect((await postRefresh(member)).body.error.code).toBe(
    'invalid_refresh_token',
  );
});

test('the expiry job deletes expired sessions and keeps live ones', async () => {
  await createMember(api);
  advanceClock(31 * DAY_MS);
  const liveMember = await createMember(api);

  await deleteExpiredCredentials(api.db);

  expect(
    await api.db.selectFrom('sessions').select('user_id').execute(),
  ).toEqual([{ user_id: liveMember.id }]);
});

test('concurrent requests are each authenticated by their own session', async () => {
  const members = await Promise.all([1, 2, 3].map(() => createMember(api)));
  const { refreshToken } = members[1];
  await api.guest.post('/auth/sign-out', { refreshToken });

  const responses = await Promise.all(
    members.map(member => member.get('/profile')),
  );

  expect(responses.map(({ body }) => body.id ?? body.error.code)).toEqual([
    members[0].id,
    'unauthenticated',
    members[2].id,
  ]);
});

import { draftChanged } from '../../src/redux/drafts';
import { signOut } from '../../src/redux/sessionThunks';
import {
  advanceTime,
  buildCreation,
  buildErrorResponse,
  NO_RESPONSE,
  OK,
  startTestApp,
} from '../support/testStore';

let app;
let server;
beforeEach(async () => {
  app = await startTestApp();
  server = app.server;
  await app.dispatch(
    draftChanged({ draftKey: 'album/1', changes: { body: 'Private' } }),
  );
});

const expireSessionDuringWrite = async () => {
  server.respond = ({ route }) =>
    buildErrorResponse(
      401,
      route === 'POST /auth/refresh'
        ? 'invalid_refresh_token'
        : 'unauthenticated',
    );
  await app.queueWrites(buildCreation('a'));
  expect(app.store.getState().session.status).toBe('expired');
  server.writes = [];
  server.respond = () => OK;
};

test('an expired session keeps its outbox and drafts for the same account', async () => {
  await expireSessionDuringWrite();
  await app.restart();

  await app.signIn('first_user');

  expect(server.writes).toMatchObject([
    { body: { id: 'a' }, authorization: 'Bearer first_user' },
  ]);
  expect(app.store.getState().drafts).toEqual({
    'album/1': { body: 'Private' },
  });
});

test("another account neither sees nor sends an expired session's work", async () => {
  await expireSessionDuringWrite();

  await app.signIn('second_user');
  await advanceTime(60_000);

  expect(server.writes).toEqual([]);
  expect(app.getQueue()).toEqual([]);
  expect(app.store.getState().drafts).toEqual({});
});

test('signing out deletes the outbox and the drafts', async () => {
  server.respond = () => NO_RESPONSE;
  await app.queueWrites(buildCreation('a'));

  await app.dispatch(signOut());
  await app.signIn('first_user');

  expect(app.getQueue()).toEqual([]);
  expect(app.store.getState().drafts).toEqual({});
});

test("a response that arrives after an account switch leaves the new account's outbox empty", async () => {
  server.respond = () => new Promise(resolve => setTimeout(resolve, 1000, OK));
  await app.queueWrites(buildCreation('a'));

  await app.signIn('second_user');
  await advanceTime(1000);

  expect(app.store.getState().outbox).toEqual({
    queue: [],
    synced: [],
    syncedCount: 0,
  });
});

test("one account's rate limit does not delay another account's writes", async () => {
  server.respond = () =>
    buildErrorResponse(429, 'rate_limited', { 'retry-after': '60' });
  await app.queueWrites(buildCreation('a'));
  await app.signIn('second_user');

  await app.queueWrites(buildCreation('b'));

  expect(server.writes[1]).toMatchObject({
    body: { id: 'b' },
    authorization: 'Bearer second_user',
  });
});

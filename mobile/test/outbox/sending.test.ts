import { albumsApi } from '../../src/redux/api/albums';
import {
  buildDeleteLog,
  buildSetRating,
} from '../../src/redux/outbox/operationBuilders';
import {
  advanceTime,
  ALBUM,
  buildCreation,
  buildErrorResponse,
  EMPTY_HISTORY,
  NO_RESPONSE,
  OK,
  startTestApp,
} from '../support/testStore';

let app;
let server;
beforeEach(async () => {
  app = await startTestApp();
  server = app.server;
});

const respondAfter = delayMs => () =>
  new Promise(resolve => setTimeout(resolve, delayMs, OK));

test('writes are sent one at a time, in order', async () => {
  server.respond = respondAfter(100);
  const creation = buildCreation('a');

  await app.queueWrites(
    creation,
    buildSetRating(ALBUM, 4, 2),
    buildDeleteLog(EMPTY_HISTORY, creation.log),
  );
  expect(server.writes).toHaveLength(1);
  await advanceTime(60_000);

  expect(server.writes.map(({ route }) => route)).toEqual([
    'POST /logs',
    'PUT /ratings/1',
    'DELETE /logs/a',
  ]);
});

test.each([
  ['no response', NO_RESPONSE],
  [
    "a captive portal's 200 with HTML",
    {
      status: 200,
      headers: { 'content-type': 'text/html' },
      data: '<html>Sign in</html>',
    },
  ],
  ["a proxy's 404", { status: 404, data: 'Not Found' }],
  ['a 503', buildErrorResponse(503, 'database_unavailable')],
])(
  'after %s a write stays pending, and syncs later',
  async (_name, response) => {
    server.respond = () => response;
    await app.queueWrites(buildCreation('a'), buildCreation('b'));
    await advanceTime(120_000);
    expect(app.getQueue()).toMatchObject([
      { status: 'pending' },
      { status: 'pending' },
    ]);

    server.writes = [];
    server.respond = () => OK;
    await advanceTime(60_000);

    expect(server.writes.map(({ body }) => body.id)).toEqual(['a', 'b']);
    expect(app.getQueue()).toEqual([]);
  },
);

test('a restart sends the pending write unchanged, and no synced write', async () => {
  await app.queueWrites(buildCreation('synced'));
  server.respond = () => NO_RESPONSE;
  await app.queueWrites(buildCreation('pending'));
  const [, firstAttempt] = server.writes.splice(0);
  server.respond = () => OK;

  await app.restart();

  expect(server.writes).toEqual([firstAttempt]);
});

test('a 429 pauses the queue for Retry-After, even if another write is queued', async () => {
  server.respond = () =>
    buildErrorResponse(429, 'rate_limited', { 'retry-after': '40' });
  await app.queueWrites(buildCreation('a'));
  server.respond = () => OK;

  await app.queueWrites(buildCreation('b'));
  await advanceTime(39_000);
  expect(server.writes).toHaveLength(1);

  await advanceTime(1000);
  expect(server.writes.map(({ body }) => body.id)).toEqual(['a', 'a', 'b']);
});

test('a deletion that finds nothing has succeeded', async () => {
  server.respond = () => buildErrorResponse(404, 'not_found');

  await app.queueWrites(buildDeleteLog(EMPTY_HISTORY, buildCreation('a').log));

  expect(app.store.getState().outbox).toMatchObject({
    queue: [],
    syncedCount: 1,
  });
});

test('a flush of many writes refetches an affected query once', async () => {
  await app.dispatch(albumsApi.endpoints.getAlbum.initiate(ALBUM.id));
  server.respondToRead = jest.fn(() => OK);

  await app.queueWrites(...['a', 'b', 'c'].map(buildCreation));

  expect(server.respondToRead).toHaveBeenCalledTimes(1);
});

test('a query that was in flight during a sync is refetched afterwards', async () => {
  server.respondToRead = jest.fn(respondAfter(500));
  app.store.dispatch(albumsApi.endpoints.getAlbum.initiate(ALBUM.id));

  await app.queueWrites(buildCreation('a'));
  await advanceTime(600);

  expect(server.respondToRead).toHaveBeenCalledTimes(2);
});

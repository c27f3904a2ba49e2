import { selectAlbumHistory } from '../../src/redux/albumHistory';
import {
  buildDeleteLog,
  buildSetRating,
  buildUpdateLog,
} from '../../src/redux/outbox/operationBuilders';
import { writeRetried } from '../../src/redux/outbox/outboxSlice';
import { saveLogForm } from '../../src/redux/saveLogForm';
import {
  advanceTime,
  ALBUM,
  buildCreation,
  buildErrorResponse,
  EMPTY_HISTORY,
  FORM_VALUES,
  OK,
  startTestApp,
} from '../support/testStore';

const REJECTION = buildErrorResponse(400, 'validation_failed');

let app;
let server;
beforeEach(async () => {
  app = await startTestApp();
  server = app.server;
});

const rejectFirstWrite = () => {
  server.respond = () => (server.writes.length === 1 ? REJECTION : OK);
};
const buildEdit = ({ log }, changes) =>
  buildUpdateLog(EMPTY_HISTORY, log, { ...FORM_VALUES, ...changes });

test('a rejected write does not block later writes', async () => {
  rejectFirstWrite();

  await app.queueWrites(buildCreation('a'), buildCreation('b'));

  expect(server.writes.map(({ body }) => body.id)).toEqual(['a', 'b']);
});

test('a rejected write keeps its reason and text across a restart, and is not resent', async () => {
  rejectFirstWrite();
  await app.queueWrites(buildCreation('a'));

  await app.restart();

  expect(server.writes).toHaveLength(1);
  expect(app.getQueue()).toMatchObject([
    {
      status: 'rejected',
      error: { code: 'validation_failed' },
      operation: { log: { review: { body: 'Volcanic' } } },
    },
  ]);
});

test('a rejected log counts neither as a listen nor as a rating', async () => {
  rejectFirstWrite();

  await app.queueWrites(buildCreation('a'));

  expect(selectAlbumHistory(app.store.getState(), ALBUM.id)).toMatchObject({
    logs: [],
    rating: null,
  });
});

test('a retried write syncs', async () => {
  rejectFirstWrite();
  await app.queueWrites(buildCreation('a'));

  await app.dispatch(writeRetried(app.getQueue()[0].id));

  expect(app.store.getState().outbox).toMatchObject({
    queue: [],
    syncedCount: 1,
  });
});

test('a write that always causes a 500 is rejected after five attempts', async () => {
  server.respond = ({ body }) =>
    body.id === 'a' ? buildErrorResponse(500, 'internal_error') : OK;

  await app.queueWrites(buildCreation('a'), buildCreation('b'));
  await advanceTime(60_000);

  expect(server.writes.map(({ body }) => body.id).join('')).toBe('aaaaab');
  expect(app.getQueue()).toMatchObject([{ status: 'rejected' }]);
});

test('a queued edit that corrects a rejected creation is sent as the creation', async () => {
  rejectFirstWrite();
  const creation = buildCreation('a');

  await app.queueWrites(
    creation,
    buildEdit(creation, { listenedOn: '2026-06-01' }),
  );

  expect(server.writes[1]).toMatchObject({
    route: 'POST /logs',
    body: { id: 'a', listenedOn: '2026-06-01', stars: 4 },
  });
  expect(app.getQueue()).toEqual([]);
});

test('a rejected creation and its edit leave one entry, with the latest text', async () => {
  server.respond = () => REJECTION;
  const creation = buildCreation('a');

  await app.queueWrites(creation, buildEdit(creation, { body: 'Glacial' }));

  expect(app.getQueue()).toMatchObject([
    {
      status: 'rejected',
      operation: { type: 'createLog', log: { review: { body: 'Glacial' } } },
    },
  ]);
});

test.each([
  [{ stars: 5 }, 'POST /logs'],
  [{ body: 'Glacial' }, 'PUT /ratings/1'],
])(
  'merging the edit %j into a rejected creation sends the stars given last, last',
  async (changes, expectedRoute) => {
    rejectFirstWrite();
    const creation = buildCreation('a');

    await app.queueWrites(
      creation,
      buildSetRating(ALBUM, 4, 2),
      buildEdit(creation, changes),
    );

    expect(server.writes.at(-1).route).toBe(expectedRoute);
  },
);

test('a rejected creation of a log that was since deleted leaves no entry', async () => {
  rejectFirstWrite();
  const creation = buildCreation('a');

  await app.queueWrites(creation, buildDeleteLog(EMPTY_HISTORY, creation.log));

  expect(app.getQueue()).toEqual([]);
});

test('a new rating replaces a rejected rating of the album', async () => {
  rejectFirstWrite();
  await app.queueWrites(buildSetRating(ALBUM, null, 2));
  expect(app.getQueue()).toHaveLength(1);

  await app.queueWrites(buildSetRating(ALBUM, null, 5));

  expect(app.getQueue()).toEqual([]);
});

test('a corrected log keeps its id and overwrites a copy that the server already has', async () => {
  rejectFirstWrite();
  await app.queueWrites(buildCreation('a'));
  const subject = { type: 'newLog', album: ALBUM, rejectedLogId: 'a' };

  await app.dispatch(
    saveLogForm(
      subject,
      { ...FORM_VALUES, body: 'Glacial' },
      app.getQueue()[0].id,
    ),
  );

  expect(server.writes.slice(1)).toMatchObject([
    { route: 'POST /logs', body: { id: 'a' } },
    { route: 'PATCH /logs/a', body: { review: { body: 'Glacial' } } },
  ]);
  expect(app.getQueue()).toEqual([]);
});

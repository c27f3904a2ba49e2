import { draftChanged } from '../../src/redux/drafts';
import {
  OFFLINE_CACHE_MAX_SIZE,
  responseSaved,
} from '../../src/redux/offlineCache';
import { buildCreateLog } from '../../src/redux/outbox/operationBuilders';
import {
  ALBUM,
  buildCreation,
  EMPTY_HISTORY,
  FORM_VALUES,
  NO_RESPONSE,
  startTestApp,
} from '../support/testStore';

const DAY_MS = 24 * 60 * 60 * 1000;

let app;
beforeEach(async () => {
  app = await startTestApp();
});

const saveResponse = (queryKey, fields) =>
  app.dispatch(
    responseSaved({
      queryKey,
      response: {
        data: {},
        syncedCount: 0,
        savedAt: 0,
        size: 1,
        isPinned: false,
        ...fields,
      },
    }),
  );
const getCachedKeys = () =>
  Object.keys(app.store.getState().offlineCache)
    .filter(key => !key.startsWith('getProfile'))
    .sort();

test('a full cache evicts its oldest unpinned response, also from storage', async () => {
  const size = OFFLINE_CACHE_MAX_SIZE * 0.4;
  const now = Date.now();
  await saveResponse('pinned', { size, savedAt: now - 2, isPinned: true });
  await saveResponse('older', { size, savedAt: now - 1 });

  await saveResponse('newer', { size, savedAt: now });
  await app.restart();

  expect(getCachedKeys()).toEqual(['newer', 'pinned']);
});

test('a cached response expires after 30 days', async () => {
  await saveResponse('expired', { savedAt: Date.now() - 31 * DAY_MS });
  await saveResponse('recent', { savedAt: Date.now() - 29 * DAY_MS });

  await saveResponse('new', { savedAt: Date.now() });

  expect(getCachedKeys()).toEqual(['new', 'recent']);
});

test('a full cache evicts neither drafts nor pending writes', async () => {
  app.server.respond = () => NO_RESPONSE;
  await app.queueWrites(buildCreation('a'));
  await app.dispatch(
    draftChanged({ draftKey: 'album/1', changes: { stars: 3 } }),
  );

  await saveResponse('large', {
    size: OFFLINE_CACHE_MAX_SIZE,
    savedAt: Date.now() + 365 * DAY_MS,
  });
  await app.restart();

  expect(app.getQueue()).toHaveLength(1);
  expect(app.store.getState().drafts).toEqual({ 'album/1': { stars: 3 } });
});

test('synced writes with long reviews keep the stored outbox under 600,000 characters', async () => {
  const values = { ...FORM_VALUES, body: 'x'.repeat(5000) };

  await app.queueWrites(
    ...Array.from({ length: 200 }, (_, index) =>
      buildCreateLog(EMPTY_HISTORY, ALBUM, String(index), values),
    ),
  );

  const { outbox } = app.store.getState();
  expect(outbox.syncedCount).toBe(200);
  expect(outbox.synced.at(-1).operation.log.id).toBe('199');
  expect(JSON.stringify(outbox).length).toBeLessThan(600_000);
});

test('the cache holds fewer responses than SQLite can read in one statement', async () => {
  for (let index = 0; index < 1000; index++) {
    await saveResponse(`query${index}`, { savedAt: Date.now() });
  }

  expect(Object.keys(app.store.getState().offlineCache)).toHaveLength(900);
});

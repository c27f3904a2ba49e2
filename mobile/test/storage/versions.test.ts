import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { selectListenLaterItems } from '../../src/redux/listenLater';
import { NO_RESPONSE, startTestApp } from '../support/testStore';
// The rows that a version 1 app wrote, each parsed from JSON.
import VERSION_1_ROWS from './version1.json';

let app;

const restartOfflineWithRows = async rows => {
  const storage = createAsyncStorage('fullspin');
  await storage.clear();
  for (const [key, value] of Object.entries(rows)) {
    await storage.setItem(key, JSON.stringify(value));
  }
  app.server.respond = () => NO_RESPONSE;
  app.server.respondToRead = () => NO_RESPONSE;
  await app.restart();
};

beforeEach(async () => {
  app = await startTestApp();
});

test('version 1 opens with its session, preferences, drafts and outbox', async () => {
  await restartOfflineWithRows(VERSION_1_ROWS);

  expect(app.store.getState()).toMatchObject({
    session: VERSION_1_ROWS['device/session'],
    preferences: VERSION_1_ROWS['device/preferences'],
    drafts: VERSION_1_ROWS['account/first_user/drafts'],
    outbox: VERSION_1_ROWS['account/first_user/outbox'],
  });
});

test('version 1 opens with its Listen Later list and its unsent bookmark', async () => {
  await restartOfflineWithRows(VERSION_1_ROWS);

  expect(selectListenLaterItems(app.store.getState())).toMatchObject([
    { album: { title: 'Promises' }, note: null },
    { album: { title: 'Karma' }, note: 'for the train' },
  ]);
});

test('an unknown version is refused', async () => {
  await expect(
    restartOfflineWithRows({ ...VERSION_1_ROWS, version: 99 }),
  ).rejects.toThrow('version 99');
});

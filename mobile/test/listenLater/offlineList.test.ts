import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { artistsApi } from '../../src/redux/api/artists';
import { getListenLater } from '../../src/redux/api/listenLater';
import { selectListenLaterItems } from '../../src/redux/listenLater';
import {
  OFFLINE_CACHE_MAX_SIZE,
  responseSaved,
} from '../../src/redux/offlineCache';
import { signOut } from '../../src/redux/sessionThunks';
import { OK, startTestApp } from '../support/testStore';
import { buildItem } from './itemFactory';

const ITEMS = Array.from({ length: 10_000 }, (_, index) =>
  buildItem(`Volume ${index}`, { note: '音🎷'.repeat(100) }),
);

let app;

const readItemsAfterRestart = async () => {
  await app.restart();
  return selectListenLaterItems(app.store.getState());
};

beforeEach(async () => {
  app = await startTestApp();
  app.server.respondToRead = ({ route }) =>
    route === 'GET /listen-later'
      ? { ...OK, data: { items: ITEMS, nextCursor: null } }
      : OK;
  await app.dispatch(getListenLater.initiate());
});

test('10,000 albums with full notes are stored whole', async () => {
  expect(await readItemsAfterRestart()).toEqual(ITEMS);
});

test('a full cache does not evict the list', async () => {
  const response = {
    data: {},
    syncedCount: 0,
    savedAt: Date.now() + 1,
    size: OFFLINE_CACHE_MAX_SIZE,
    isPinned: true,
  };

  await app.dispatch(responseSaved({ queryKey: 'large', response }));

  expect(await readItemsAfterRestart()).toHaveLength(ITEMS.length);
});

test('the list does not evict other responses', async () => {
  await app.dispatch(artistsApi.endpoints.getArtist.initiate('1'));

  expect(Object.keys(app.store.getState().offlineCache)).toContain(
    'getArtist("1")',
  );
});

test('signing out deletes every row of the list', async () => {
  await app.dispatch(signOut());

  const keys = await createAsyncStorage('fullspin').getAllKeys();

  expect(keys.filter(key => key.includes('first_user'))).toEqual([]);
});

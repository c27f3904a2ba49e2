import { setLike } from '../../src/redux/likes';
import {
  advanceTime,
  NO_RESPONSE,
  OK,
  startTestApp,
} from '../support/testStore';

test('rapid taps send one request at a time and end in the last state', async () => {
  const { server, store } = await startTestApp();
  server.respond = () => new Promise(resolve => setTimeout(resolve, 100, OK));

  for (const isLiked of [true, false, true, false]) {
    store.dispatch(setLike('a', isLiked));
  }
  await advanceTime(1000);

  expect(server.writes.map(({ route }) => route)).toEqual([
    'PUT /reviews/a/like',
    'DELETE /reviews/a/like',
  ]);
});

test('a failed like is reverted and returns its error', async () => {
  const { server, store } = await startTestApp();
  server.respond = () => NO_RESPONSE;

  const error = await store.dispatch(setLike('a', true));

  expect(error.code).toBe('network');
  expect(store.getState().likes.a.isLiked).toBe(false);
});

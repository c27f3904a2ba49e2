import { frameReceived, socketClosed } from '../../src/redux/chat/chatSlice';
import { OK, startTestApp } from '../support/testStore';

const respondWithProfile = jest.fn(() => ({
  ...OK,
  data: { id: 'first_user', status: 'active' },
}));

let app;
beforeEach(async () => {
  app = await startTestApp();
  app.server.respondToRead = ({ route }) =>
    route === 'GET /profile' ? respondWithProfile() : OK;
  await app.restart();
  await app.dispatch(frameReceived({ type: 'ready' }));
});

test('start-up requests the profile once', () => {
  expect(respondWithProfile).toHaveBeenCalledTimes(1);
});

test('a socket that reconnects after two failures requests the profile once more', async () => {
  await app.dispatch(socketClosed());
  await app.dispatch(socketClosed());

  await app.dispatch(frameReceived({ type: 'ready' }));

  expect(respondWithProfile).toHaveBeenCalledTimes(2);
});

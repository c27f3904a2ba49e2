import {
  advanceTime,
  buildErrorResponse,
  NO_RESPONSE,
  OK,
  startTestApp,
} from '../support/testStore';

const NEW_TOKENS = {
  status: 200,
  data: { accessToken: 'new', refreshToken: 'new' },
};
const UNAUTHENTICATED = buildErrorResponse(401, 'unauthenticated');

/** Starts the app with an access token that the server no longer accepts. */
const startWithExpiredToken = async refreshResponse => {
  const app = await startTestApp();
  app.server.respond = jest.fn(() => refreshResponse);
  app.server.respondToRead = jest.fn(({ authorization }) =>
    authorization === 'Bearer new' ? OK : UNAUTHENTICATED,
  );
  return app;
};

const sendReads = async (app, count) => {
  const sendRead = () =>
    app.store.dispatch((_dispatch, _getState, { apiClient }) =>
      apiClient.request({ url: '/diary' }),
    );
  const results = await Promise.allSettled(
    Array.from({ length: count }, sendRead),
  );
  await advanceTime();
  return results.map(({ status }) => status);
};

const getSessionStatus = app => app.store.getState().session.status;

test('five concurrent 401s cause one refresh, and all five requests succeed', async () => {
  const app = await startWithExpiredToken(NEW_TOKENS);

  expect(await sendReads(app, 5)).toEqual(Array(5).fill('fulfilled'));
  expect(app.server.respond).toHaveBeenCalledTimes(1);
});

test('a request is retried only once', async () => {
  const app = await startWithExpiredToken(NEW_TOKENS);
  app.server.respondToRead.mockReturnValue(UNAUTHENTICATED);

  expect(await sendReads(app, 1)).toEqual(['rejected']);
  expect(app.server.respondToRead).toHaveBeenCalledTimes(2);
});

test('refreshed tokens are stored', async () => {
  const app = await startWithExpiredToken(NEW_TOKENS);
  await sendReads(app, 1);

  await app.restart();
  await sendReads(app, 1);

  expect(app.server.respond).toHaveBeenCalledTimes(1);
});

test.each([
  ['no response', NO_RESPONSE],
  ['a 500', buildErrorResponse(500, 'internal_error')],
  ['a 401 from a proxy', { status: 401, data: 'Unauthorized' }],
])(
  'a refresh that gets %s keeps the session',
  async (_description, response) => {
    const app = await startWithExpiredToken(response);

    await sendReads(app, 1);

    expect(getSessionStatus(app)).toBe('signedIn');
  },
);

test('a rejected refresh token expires the session', async () => {
  const app = await startWithExpiredToken(
    buildErrorResponse(401, 'invalid_refresh_token'),
  );

  await sendReads(app, 1);

  expect(getSessionStatus(app)).toBe('expired');
});

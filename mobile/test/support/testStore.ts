import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import axios, { AxiosError } from 'axios';

import { buildCreateLog } from '../../src/redux/outbox/operationBuilders';
import { writeQueued } from '../../src/redux/outbox/outboxSlice';
import { startSession } from '../../src/redux/sessionThunks';
import { createStore } from '../../src/redux/store';

export const ALBUM = {
  id: '1',
  title: 'Homogenic',
  artistId: '1',
  artistName: 'Björk',
  releaseDate: '1997',
  genre: null,
  coverUrl: null,
};
export const EMPTY_HISTORY = { rating: null, logs: [], isComplete: true };
export const FORM_VALUES = {
  listenedOn: '2026-06-15',
  stars: 4,
  isRelisten: false,
  body: 'Volcanic',
  hasSpoilers: false,
};

export const OK = { status: 200, data: {} };
export const NO_RESPONSE = null;

export const buildErrorResponse = (status, code, headers = {}) => ({
  status,
  headers,
  data: { error: { code, message: code } },
});

export const buildCreation = logId =>
  buildCreateLog(EMPTY_HISTORY, ALBUM, logId, FORM_VALUES);

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Replaces the network. `respond` answers writes; reads succeed unless `respondToRead` is replaced. */
const mockServer = () => {
  const server = { writes: [], respond: () => OK, respondToRead: () => OK };
  axios.defaults.adapter = async config => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      authorization: config.headers.Authorization,
    };
    const isRead = config.method === 'get';
    if (!isRead && !config.url.startsWith('/auth/')) {
      server.writes.push(request);
    }
    const result = await (isRead ? server.respondToRead : server.respond)(
      request,
    );
    if (result === NO_RESPONSE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const headers = { 'content-type': 'application/json', ...result.headers };
    const response = { ...result, headers, config };
    if (response.status >= 400) {
      throw new AxiosError(
        'Request failed',
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        response,
      );
    }
    return response;
  };
  return server;
};

/** Starts the app's real store on fake timers and in-memory storage, signed in as `first_user`. */
export const startTestApp = async () => {
  jest.useFakeTimers();
  clearAllMockStorages();
  let tokens = null;
  const device = {
    apiUrl: '/',
    connectivity: { subscribe: () => () => {} },
    tokenStore: {
      load: async () => tokens,
      save: async nextTokens => (tokens = nextTokens),
      clear: async () => (tokens = null),
    },
  };

  const app = {
    server: mockServer(),
    store: undefined,
    getQueue: () => app.store.getState().outbox.queue,
    dispatch: async action => {
      await app.store.dispatch(action);
      await advanceTime();
    },
    queueWrites: async (...operations) => {
      operations.forEach(operation =>
        app.store.dispatch(writeQueued(operation)),
      );
      await advanceTime();
    },
    signIn: userId =>
      app.dispatch(
        startSession({
          accessToken: userId,
          refreshToken: userId,
          profile: { id: userId, status: 'active' },
        }),
      ),
    /** Ends the running store's timers, as a killed process would, and loads a new store from storage. */
    restart: async () => {
      jest.clearAllTimers();
      app.store = await createStore(device);
      await advanceTime();
    },
  };
  await app.restart();
  await app.signIn('first_user');
  return app;
};

import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { createDevMiddleware } from '@react-native/dev-middleware';
import { mergeConfig, runServer, Terminal, TerminalReporter } from 'metro';

import { LOOPBACK_HOST } from '../ports';
import { loadMetroConfig } from './config';

const BANNER_EVENT_TYPES = ['initialize_started', 'dep_graph_loading'];

/** Starts Metro for the browser and for phones, with the endpoints that debug builds and DevTools use. */
export const startMetroServer = async (
  port: number,
  apiUrl: string,
): Promise<void> => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  const reporter = new TerminalReporter(new Terminal(process.stdout));
  const config = mergeConfig(await loadMetroConfig(), {
    server: { port },
    // Debug bundles do not inline `apiUrl`, so one cache serves every address.
    cacheVersion: 'debug',
    // Hoisted packages lie above the project root, and a URL path cannot hold "..".
    transformer: { publicPath: '/assets/?unstable_path=.' },
    reporter: {
      update: event => {
        if (!BANNER_EVENT_TYPES.includes(event.type)) {
          reporter.update(event);
        }
      },
    },
  });
  // `watchFolders` would be served as static files, which Metro does not need.
  const packager = createDevServerMiddleware({ port, watchFolders: [] });
  const devTools = createDevMiddleware({
    serverBaseUrl: `http://localhost:${port}`,
  });
  await runServer(config, {
    host: LOOPBACK_HOST,
    waitForBundler: true,
    unstable_extraMiddleware: [packager.middleware, devTools.middleware],
    websocketEndpoints: {
      ...packager.websocketEndpoints,
      ...devTools.websocketEndpoints,
    },
  });
};

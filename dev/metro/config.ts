import { loadConfig, mergeConfig } from 'metro';

import { resolveRepositoryPath } from '../paths';

export type MetroConfig = Awaited<ReturnType<typeof loadConfig>>;

/** The browser entry, relative to Metro's server root and without an extension. */
export const BROWSER_ENTRY = 'dev/browser/index';

// Expo's `fetch` needs it. The Expo CLI, which makes the release bundles, adds it itself.
const STREAMS_POLYFILL_PATH = resolveRepositoryPath(
  'node_modules/expo/virtual/streams.js',
);

const resolveRequest: MetroConfig['resolver']['resolveRequest'] = (
  context,
  moduleName,
  platform,
) =>
  platform === 'web'
    ? context.resolveRequest(
        {
          ...context,
          preferNativePlatform: false,
          mainFields: ['browser', 'module', 'main'],
        },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      )
    : context.resolveRequest(context, moduleName, platform);

/** Loads the app's Metro configuration and adds the `web` platform. */
export const loadMetroConfig = async (): Promise<MetroConfig> => {
  const config = await loadConfig({ cwd: resolveRepositoryPath('mobile') });
  return mergeConfig(config, {
    resolver: {
      platforms: [...config.resolver.platforms, 'web'],
      resolveRequest,
    },
    serializer: {
      getPolyfills: options =>
        options.platform === 'web'
          ? []
          : [...config.serializer.getPolyfills(options), STREAMS_POLYFILL_PATH],
    },
  });
};

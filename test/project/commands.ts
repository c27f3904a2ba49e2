import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { resolveRepositoryPath } from '../../dev/paths';

export const runProcess = promisify(execFile);

/** Runs a binary from node_modules in mobile/, with Expo's network calls off. */
export const runMobileTool = (name, args, environment = {}) =>
  runProcess(resolveRepositoryPath('node_modules/.bin', name), args, {
    cwd: resolveRepositoryPath('mobile'),
    env: {
      ...process.env,
      NODE_ENV: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });

import { existsSync } from 'node:fs';

import { expect, test } from 'vitest';

import { resolveRepositoryPath } from '../../dev/paths';
import { dependencies } from '../../mobile/package.json';
import { listLinkedPackages } from './autolinking';

const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(resolveRepositoryPath('node_modules', name, 'android/src/main')),
);

test.each(['android', 'ios'])(
  '%s links every dependency that has native code',
  async platform => {
    expect(nativePackages).toContain('react-native-keychain');
    expect(await listLinkedPackages(platform)).toEqual(
      expect.arrayContaining(nativePackages),
    );
  },
);

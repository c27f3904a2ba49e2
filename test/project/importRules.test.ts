import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

import { resolveRepositoryPath } from '../../dev/paths';

const eslint = new ESLint({ cwd: resolveRepositoryPath() });

const getViolatedRules = async (directory, code) => {
  const [{ messages }] = await eslint.lintText(`${code}\n`, {
    filePath: resolveRepositoryPath(directory, 'planted.ts'),
  });
  return messages.map(message => message.ruleId);
};

test.each([
  ['mobile/src/screens', '../../../dev/paths'],
  ['mobile/src/screens', '@fullspin/backend/core/config'],
  ['mobile/src/components', '../navigations/RootStack'],
  ['mobile/src/utils', '../redux/store'],
  ['backend/src/services', '../../../dev/paths'],
  ['backend/src/services', '../../test/support/factories'],
  ['backend/src/services', '../api/types'],
  ['backend/src/core', '../db/database'],
  ['backend/src/api', '@fullspin/mobile/App'],
  ['contract/src', '../../backend/src/server'],
])('%s may not import the path %s', async (directory, specifier) => {
  expect(await getViolatedRules(directory, `import '${specifier}';`)).toEqual([
    'import-x/no-restricted-paths',
  ]);
});

test.each([
  ['backend/src/api', 'kysely'],
  ['backend/src/services', 'fastify'],
  ['mobile/src/screens', 'react-native-web'],
  ['mobile/src/screens', 'lucide-react-native'],
])('%s may not import the package %s', async (directory, specifier) => {
  expect(await getViolatedRules(directory, `import '${specifier}';`)).toEqual([
    expect.stringContaining('no-restricted-imports'),
  ]);
});

test.each(['__DEV__', 'process.env.NODE_ENV', "Platform.OS === 'web'"])(
  'shipped code may not read %s',
  async expression => {
    expect(
      await getViolatedRules(
        'mobile/src/utils',
        `export const value = ${expression};`,
      ),
    ).toEqual(['no-restricted-syntax']);
  },
);

test.each([
  ['mobile/src/screens', '../redux/store'],
  ['backend/src/services', '@fullspin/contract/limits'],
])('%s may import %s', async (directory, specifier) => {
  expect(await getViolatedRules(directory, `import '${specifier}';`)).toEqual(
    [],
  );
});

import { LIMITS } from '@fullspin/contract/limits';
import { expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { buildSpreadsheet, uploadHistory } from '../support/importClient';
import { createTestApi } from '../support/testApi';
import { zipFile, zipWithDeclaredSize } from '../support/zipFiles';

const EXPORT_START = '{"format":"fullspin","version":1,"logs":[';

const api = await createTestApi();
const member = await createMember(api);

test.each([
  [
    'Latin-1 text in its last row',
    'invalid_file',
    () =>
      Buffer.from(
        [...buildSpreadsheet(600), 'Björk,Post,4,'].join('\n'),
        'latin1',
      ),
  ],
  [
    'UTF-16 text',
    'invalid_file',
    () => Buffer.from('\uFEFFArtist\tAlbum\nLow\tTrust', 'utf16le'),
  ],
  ['no album column', 'missing_columns', () => 'Artist,Stars\nLow,4'],
  ['no bytes', 'missing_columns', () => ''],
  ['only a header', 'empty_file', () => 'Artist,Album\n,\n'],
  [
    'an Excel workbook',
    'invalid_export',
    () => zipFile('<workbook/>', 'xl/workbook.xml'),
  ],
  [
    'a truncated archive',
    'invalid_export',
    () => zipFile(`${EXPORT_START}{}]}`).subarray(0, 60),
  ],
  ['truncated JSON', 'invalid_export', () => zipFile(`${EXPORT_START}{},`)],
  ["another program's JSON", 'invalid_export', () => '{"logs":[{}]}'],
  [
    'a later export version',
    'unsupported_export_version',
    () => zipFile('{"format":"fullspin","version":2}'),
  ],
  [
    'more than 20 MB',
    'payload_too_large',
    () => Buffer.alloc(LIMITS.historyFileMaxBytes + 1),
  ],
  [
    'more than 200,000 rows',
    'payload_too_large',
    () => `Artist,Album\n${'a,b\n'.repeat(LIMITS.historyMaxRowCount + 1)}`,
  ],
  ['a line of 1 MB', 'payload_too_large', () => 'x'.repeat(2 ** 20)],
  [
    'more than 200 MB unpacked',
    'payload_too_large',
    () => zipWithDeclaredSize('{}', LIMITS.historyUnpackedMaxBytes + 1),
  ],
  [
    'more unpacked bytes than it declares',
    'invalid_export',
    () => zipWithDeclaredSize(`${EXPORT_START}{}]}`, 10),
  ],
  [
    'an oversized JSON record',
    'invalid_export',
    () => zipFile(`${EXPORT_START}"${'x'.repeat(2 ** 20)}"]}`),
  ],
])(
  'a file with %s gets %s and leaves no import',
  async (_description, expectedCode, buildContent) => {
    const { body } = await uploadHistory(member, buildContent());

    expect(body.error.code).toBe(expectedCode);
    expect(await api.db.selectFrom('imports').select('id').execute()).toEqual(
      [],
    );
  },
);

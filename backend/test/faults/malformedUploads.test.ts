import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { downloadExport } from '../support/exportArchive';
import { createMember, postLog } from '../support/factories';
import { SMALL_PNG } from '../support/images';
import { buildSpreadsheet, startImport } from '../support/importClient';
import { findTotalsMismatches } from '../support/totals';
import { POLL_OPTIONS } from './support/connections';
import { createDeployment } from './support/deployment';
import { buildFileForm, MULTIPART_TYPE } from './support/httpClient';
import { corruptBytes, generateMutations } from './support/mutations';

const SPREADSHEET = Buffer.from(buildSpreadsheet(3).join('\n'));
const MULTIPART_HEADERS = { 'content-type': MULTIPART_TYPE };

const deployment = await createDeployment();
afterAll(deployment.dispose);
const api = await deployment.startInstance();

const createExport = async () => {
  const member = await createMember(api);
  const album = await createAlbum(api);
  await member.put(`/ratings/${album.id}`, { stars: 2 });
  await member.put(`/listen-later/${album.id}`, { note: 'A note' });
  await postLog(member, album, { stars: 4, review: { body: 'A review' } });
  return downloadExport(member);
};
const accountExport = await createExport();

const buildMultipartBody = dispositionFields =>
  Buffer.from(
    [
      '--boundary',
      `Content-Disposition: form-data; ${dispositionFields}`,
      'Content-Type: application/octet-stream',
      '',
      SPREADSHEET,
      '--boundary--',
    ].join('\r\n'),
  );

const expectImportToFinish = async content => {
  const member = await createMember(api);
  const { id } = await startImport(member, content);
  await expect
    .poll(
      async () => (await member.get(`/imports/${id}`)).body.state,
      POLL_OPTIONS,
    )
    .not.toBe('running');

  const { body } = await member.get(`/imports/${id}`);
  expect(body.state, api.logLines.at(-1)).toBe('done');
  expect(body.result.logCount).toBeGreaterThan(0);
  expect(await findTotalsMismatches(api.db)).toEqual([]);
  expect((await downloadExport(member)).json.logs).toHaveLength(
    body.result.logCount,
  );
};

test.each([
  ['an image', '/media', SMALL_PNG],
  ['a spreadsheet', '/imports', SPREADSHEET],
  ['an export archive', '/imports', accountExport.zip],
  ['an export JSON file', '/imports', accountExport.files['fullspin.json']],
])(
  '%s with corrupt bytes is read or refused',
  async (_description, path, content) => {
    const member = await createMember(api);

    for (const bytes of corruptBytes(content, 40)) {
      const { status } = await member.post(path, buildFileForm(bytes));

      expect(status, api.logLines.at(-1)).toBeLessThan(500);
    }
  },
);

test.each(['/media', '/imports'])(
  '%s reads or refuses a corrupt multipart body',
  async path => {
    const member = await createMember(api);
    const validBody = buildMultipartBody('name="file"; filename="history.csv"');
    const bodies = [
      buildMultipartBody('name="file"'),
      buildMultipartBody(`name="file"; filename*=UTF-8''a%00b`),
      buildMultipartBody('name="__proto__"; filename="history.csv"'),
      Buffer.concat([validBody.subarray(0, -12), validBody]),
      ...[0, 40, -40, -2].map(end => validBody.subarray(0, end)),
      ...corruptBytes(validBody, 60),
    ];

    for (const body of bodies) {
      const { status } = await member.post(path, body, MULTIPART_HEADERS);

      expect(status, api.logLines.at(-1)).toBeLessThan(500);
    }
  },
);

test('a spreadsheet with mutated cells imports to the end', async () => {
  const row = {
    Artist: 'Low',
    Album: 'Trust',
    Year: 2002,
    Stars: 4,
    Date: '2026-06-15',
    Review: 'A review',
  };
  const formatCell = value =>
    `"${(typeof value === 'string' ? value : JSON.stringify(value ?? null)).replaceAll('"', '""')}"`;
  const lines = Array.from(generateMutations(Object.values(row)), cells =>
    cells.map(formatCell).join(),
  );

  await expectImportToFinish([Object.keys(row).join(), ...lines]);
});

test('an export with mutated records imports to the end', async () => {
  const json = { ...accountExport.json };
  for (const sectionName of ['logs', 'ratings', 'listenLater']) {
    const [record] = json[sectionName];
    // Distinct albums and ids keep the records from being skipped as duplicates.
    json[sectionName] = Array.from(generateMutations(record), mutation =>
      JSON.parse(
        JSON.stringify(mutation)
          .replace(record.album.title, randomUUID())
          .replaceAll(/(?<="id":")[\da-f-]{36}/g, () => randomUUID()),
      ),
    );
  }

  await expectImportToFinish(JSON.stringify(json));
});

import { readFile } from 'node:fs/promises';

import { runUserTransaction } from '../../backend/src/db/userTransaction';
import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember, postLog } from '../../backend/test/support/factories';
import {
  importHistory,
  listLogs,
  listRatings,
} from '../../backend/test/support/importClient';
import { expect, test } from '../support/fixtures';
import { chooseHistoryFile, confirmImport } from './importDriver';

const ONE_LISTEN = 'Artist,Album,Date\nLow,Trust,2025-05-01';

const getFinishedHeading = page =>
  page.getByRole('heading', { name: 'Import finished' });

/** An import cannot advance while another transaction holds the member's lock. */
const runWithImportsPaused = (api, member, callback) =>
  runUserTransaction(api.db, member.id, callback);

test("the answers in the preview decide the import's stars and dates", async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  await app.open('/settings/import', member);
  await chooseHistoryFile(
    page,
    'Artist,Album,Rating,Date\nLow,Trust,4,3/4/2025',
  );

  await page.getByRole('radio', { name: 'Out of 10', exact: true }).tap();
  await expect(page.getByRole('img', { name: '2 stars' })).toHaveCount(2);
  await page.getByRole('radio', { name: '4 Mar 2025' }).tap();
  await confirmImport(page);

  await expect(getFinishedHeading(page)).toBeVisible();
  expect(await listLogs(member)).toMatchObject([
    { stars: 2, listenedOn: '2025-03-04' },
  ]);
});

test('an import of ratings alone leads to the Ratings tab', async ({
  api,
  app,
  page,
}) => {
  await app.open('/settings/import', await createMember(api));
  await chooseHistoryFile(page, 'Artist,Album,Rating\nLow,Trust,4');
  await confirmImport(page);

  await page.getByRole('button', { name: 'See my ratings' }).tap();

  await expect(page.getByRole('button', { name: /^Trust Low/ })).toBeVisible();
});

test('a file that is not UTF-8 says how to save it again', async ({
  api,
  app,
  page,
}) => {
  await app.open('/settings/import', await createMember(api));

  await chooseHistoryFile(
    page,
    Buffer.from('Artist,Album\nBjörk,Post', 'latin1'),
  );

  await expect(page.getByRole('alert')).toContainText('save it as “CSV UTF-8”');
});

test('the result gives the line and reason of a skipped row', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  await importHistory(api, member, `${ONE_LISTEN}\nLow,Trust,2025-02-30`);
  await app.open('/settings/import', member);

  await page.getByRole('tab', { name: 'Skipped 1' }).tap();

  await expect(page.getByText('Line 3 · Low')).toBeVisible();
  await expect(page.getByText('No such date: “2025-02-30”')).toBeVisible();
});

test('a restarted app shows the running import, then its result', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  await app.open('/settings/import', member);
  await chooseHistoryFile(page, ONE_LISTEN);

  await runWithImportsPaused(api, member, async () => {
    await confirmImport(page);
    await expect(page.getByText('0 of 1 row')).toBeVisible();
    await page.reload();
    await expect(page.getByText('0 of 1 row')).toBeVisible();
  });

  await expect(getFinishedHeading(page)).toBeVisible();
});

test('the Diary fills in when an import finishes after its screen was left', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  await app.open('/diary', member);
  const importButton = page.getByRole('button', { name: /^Import./ });
  await importButton.tap();
  await chooseHistoryFile(page, ONE_LISTEN);

  await runWithImportsPaused(api, member, async () => {
    await confirmImport(page);
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(importButton).toBeVisible();
  });

  await expect(page.getByText('Trust', { exact: true })).toBeVisible();
});

test('an unmatched album is moved to a catalogue album by search', async ({
  api,
  app,
  page,
}) => {
  const album = await createAlbum(api, { artistName: 'Low', title: 'Trust' });
  const member = await createMember(api);
  await importHistory(api, member, 'Artist,Album,Stars\nLow,Trsut,4');
  await app.open('/settings/import', member);

  await page.getByRole('button', { name: 'Match Trsut' }).tap();
  await page.getByRole('button', { name: /^Trust/ }).tap();
  await page.getByRole('button', { name: 'Move' }).tap();

  await expect(getFinishedHeading(page)).toBeVisible();
  await expect(page.getByRole('tab', { name: /No match/ })).toBeHidden();
  expect(await listRatings(member)).toMatchObject([{ album, stars: 4 }]);
});

test('an export from Settings is restored in another account', async ({
  api,
  app,
  page,
  secondApp,
}) => {
  const original = await createMember(api);
  const restored = await createMember(api);
  const review = { body: 'Still "glacial" ❄️' };
  await postLog(original, await createAlbum(api), { review });
  await app.open('/settings', original);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).tap();
  const zip = await readFile(await (await download).path());

  await secondApp.open('/settings/import', restored);
  await chooseHistoryFile(secondApp.page, zip, 'fullspin.zip');
  await confirmImport(secondApp.page);

  await expect(getFinishedHeading(secondApp.page)).toBeVisible();
  expect(await listLogs(restored)).toMatchObject([{ review }]);
});

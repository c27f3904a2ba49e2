import { createAlbum } from '../../backend/test/support/albumFactory';
import {
  createDiscography,
  insertListenLaterItems,
} from '../../backend/test/support/diaryFactory';
import {
  createMember,
  updateProfileRow,
} from '../../backend/test/support/factories';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { chooseOption, fetchItems, fetchTitles, getRows } from './support';

const ADD_LABEL = 'Add Karma to Listen Later';
const REMOVE_LABEL = 'Remove Karma from Listen Later';

test.describe('on the Album screen', () => {
  let member;
  let album;

  test.beforeEach(async ({ api, app, page }) => {
    member = await createMember(api);
    album = await createAlbum(api, { title: 'Karma' });
    const listResponse = page.waitForResponse('**/api/listen-later?*');
    await app.open(`/albums/${album.id}`, member);
    await listResponse;
    await expect(getButton(page, ADD_LABEL)).toBeVisible();
  });

  test('on, off, on over a slow link ends saved', async ({ page }) => {
    const completedMethods = [];
    let releaseRequests;
    const releaseSignal = new Promise(resolve => (releaseRequests = resolve));
    await page.route('**/api/listen-later/*', async route => {
      await releaseSignal;
      await route.fulfill({ response: await route.fetch() });
      completedMethods.push(route.request().method());
    });

    await getButton(page, ADD_LABEL).tap();
    await getButton(page, REMOVE_LABEL).tap();
    await getButton(page, ADD_LABEL).tap();
    releaseRequests();

    await expect.poll(() => completedMethods).toEqual(['PUT', 'DELETE', 'PUT']);
    await expect(getButton(page, REMOVE_LABEL)).toBeVisible();
    expect(await fetchTitles(member)).toEqual(['Karma']);
  });

  test('an offline bookmark survives a restart and keeps its date', async ({
    app,
    page,
  }) => {
    await app.goOffline();
    await getButton(page, ADD_LABEL).tap();
    await getButton(page, 'Back').tap();
    await page.getByRole('tab', { name: 'Listen Later' }).tap();
    await expect(getRows(page)).toContainText('Karma');
    const restartTime = Date.now();
    await page.reload();
    await expect(getRows(page)).toContainText('Karma');

    await app.goOnline();

    await expect.poll(() => fetchTitles(member)).toEqual(['Karma']);
    const [{ addedAt }] = await fetchItems(member);
    expect(Date.parse(addedAt)).toBeLessThan(restartTime);
  });

  test('a refused bookmark is listed with its reason', async ({
    api,
    page,
  }) => {
    await updateProfileRow(api, member, { status: 'suspended' });

    await getButton(page, ADD_LABEL).tap();
    await getButton(page, 'Back').tap();
    await page.getByRole('tab', { name: 'Listen Later' }).tap();

    await expect(page.getByRole('group', { name: 'Karma' })).toContainText(
      'Your account is suspended',
    );
    await expect(getRows(page)).toHaveCount(0);
  });

  test('a bookmark keeps a note that another device saved', async ({
    page,
  }) => {
    const { body: item } = await member.put(`/listen-later/${album.id}`, {
      note: 'for the train',
    });
    const saveResponse = page.waitForResponse('**/api/listen-later/*');

    await getButton(page, ADD_LABEL).tap();

    await saveResponse;
    expect(await fetchItems(member)).toEqual([item]);
  });
});

test('10,000 albums with notes open offline although the tab was never visited', async ({
  api,
  app,
  page,
}) => {
  test.slow();
  const member = await createMember(api);
  const { albumIds } = await createDiscography(api, 10_000);
  await insertListenLaterItems(api, member, albumIds, '音'.repeat(200));
  await app.open(`/albums/${albumIds[0]}`, member);
  await expect(
    getButton(page, 'Remove Volume 1 from Listen Later'),
  ).toBeVisible({ timeout: 60_000 });
  await app.goOffline();

  await app.open('/listen-later');
  await chooseOption(page, 'Sort', 'Oldest');

  await expect(page.getByText('10,000 albums waiting')).toBeVisible();
  await expect(getButton(page, 'Log Volume 1')).toBeInViewport();
  expect(await getRows(page).count()).toBeLessThan(40);
});

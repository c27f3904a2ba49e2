import { createAlbum } from '../../backend/test/support/albumFactory';
import { postLog } from '../../backend/test/support/factories';
import {
  expect,
  getButton,
  getSheetStars,
  openSheet,
  saveSheet,
  tapStar,
  test,
} from '../logging/logSheet';

// The server holds an edit from 2 to 4 stars whose every response is lost, and another 4-star log.
test.beforeEach(
  async ({ api, app, page, member, postOwnLog, getServerStars }) => {
    await postOwnLog({ stars: 2 });
    await page.route('**/api/logs/*', async route => {
      await route.fetch();
      await route.abort('connectionreset');
    });
    await app.open('/diary', member);
    await getButton(page, 'Options for Homogenic').tap();
    await openSheet(page, 'Edit log');
    await tapStar(getSheetStars(page), 4);
    await saveSheet(page);
    await expect.poll(getServerStars).toBe(4);
    await page.route('**/api/logs/*', route => route.abort('connectionreset'));
    await postLog(member, await createAlbum(api), { stars: 4 });
    await app.open('/diary');
  },
);

test('Listens counts an unacknowledged edit once', async ({ page }) => {
  await expect(page.getByRole('group', { name: '2 listens' })).toBeVisible();
  await expect(page.getByRole('group', { name: '4.0 average' })).toBeVisible();
});

test('Ratings counts an unacknowledged edit once', async ({ page }) => {
  await page.getByRole('tab', { name: 'Ratings' }).tap();

  await expect(page.getByText('2 albums · 4.0 average')).toBeVisible();
});

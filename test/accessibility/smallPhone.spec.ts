import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember } from '../../backend/test/support/factories';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('Welcome shows the promise without scrolling', async ({ app, page }) => {
  await app.open('/');

  await expect(page.getByText('Every feature free')).toBeInViewport({
    ratio: 1,
  });
});

test("the calendar opens with the month's last week in view", async ({
  api,
  app,
  page,
}) => {
  const album = await createAlbum(api);
  await page.clock.install({ time: '2026-08-31T12:00:00Z' });
  await app.open(`/albums/${album.id}`, await createMember(api));
  await page.getByRole('button', { name: 'Log', exact: true }).tap();

  await page.getByRole('button', { name: 'Pick a date' }).tap();

  await expect(page.getByText('31', { exact: true })).toBeInViewport({
    ratio: 1,
  });
});

import { createMember } from '../../backend/test/support/factories';
import { expect, test } from '../support/fixtures';

test("Welcome's line opens the promise without an account", async ({
  app,
  page,
}) => {
  await app.open('/');

  await page.getByText('Every feature free. No ads, no trackers.').tap();

  await expect(
    page.getByRole('heading', { name: 'No ads, no trackers' }),
  ).toBeVisible();
  await expect(page.getByText('erased after 7 days')).toBeVisible();
});

test('Settings opens the promise', async ({ api, app, page }) => {
  await app.open('/settings', await createMember(api));

  await page.getByRole('button', { name: 'Free and ad-free' }).tap();

  await expect(
    page.getByRole('heading', { name: 'What we store' }),
  ).toBeVisible();
});

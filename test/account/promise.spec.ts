import { expect, test } from '../support/fixtures';

test('the promise opens without an account', async ({ app, page }) => {
  await app.open('/promise');

  await expect(
    page.getByRole('heading', { name: 'No ads, no trackers' }),
  ).toBeVisible();
  await expect(page.getByText('erased after 7 days')).toBeVisible();
});

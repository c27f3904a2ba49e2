import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember } from '../../backend/test/support/factories';
import { expect, test } from '../support/fixtures';

test('a saved or dismissed album leaves Discover', async ({
  api,
  app,
  page,
}) => {
  for (const title of ['Kind of Blue', 'Giant Steps', 'Time Out']) {
    await createAlbum(api, { title, genre: 'jazz' });
  }
  const member = await createMember(api, { favouriteGenres: ['jazz'] });
  await app.open('/search', member);
  const reasons = page.getByText('Because you like jazz', { exact: true });
  await expect(reasons).toHaveCount(3);

  await page.getByRole('button', { name: /Kind of Blue.*Listen Later/ }).tap();
  await expect
    .poll(async () => (await member.get('/listen-later')).body.items)
    .toMatchObject([{ album: { title: 'Kind of Blue' } }]);
  await page.getByRole('button', { name: 'Dismiss Giant Steps' }).tap();

  await expect(reasons).toHaveCount(1);
  await expect(
    page.getByRole('button', { name: 'Dismiss Time Out' }),
  ).toBeVisible();
});

import { createAlbum } from '../../backend/test/support/albumFactory';
import {
  createDiscography,
  insertRatings,
} from '../../backend/test/support/diaryFactory';
import { createMember } from '../../backend/test/support/factories';
import { expect, test } from '../support/fixtures';
import { scrollPastOffset } from '../support/scrollList';

const openArtist = async (api, app) => {
  const member = await createMember(api);
  const addAlbum = (title, releaseDate) =>
    createAlbum(api, { artistName: 'Björk', title, releaseDate });
  const post = await addAlbum('Post', '1995');
  const debut = await addAlbum('Debut', '1993');
  await addAlbum('Homogenic', '1997');
  await member.put(`/ratings/${debut.id}`, { stars: 3 });
  await app.open(`/artists/${post.artistId}`, member);
  return { member, post };
};

test('a row is rated in place, and the progress follows', async ({
  api,
  app,
  page,
}) => {
  const { member, post } = await openArtist(api, app);

  await page.getByRole('button', { name: /^Post.*Not rated/ }).tap();
  await page
    .getByRole('slider', { name: 'Your rating of Post' })
    .getByTestId('star-4')
    .tap();

  await expect(page.getByText('Rated 2 of 3')).toBeVisible();
  await expect(page.getByText('Your average 3.5')).toBeVisible();
  await expect
    .poll(async () => (await member.get('/ratings')).body.items[0])
    .toMatchObject({ album: post, stars: 4 });
});

test('a row is logged in three taps', async ({ api, app, page }) => {
  await openArtist(api, app);

  await page.getByRole('button', { name: 'Log Post' }).tap();
  await page.getByRole('slider', { name: 'Stars' }).getByTestId('star-5').tap();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await expect(
    page.getByRole('button', { name: /^Post.*5 stars/ }),
  ).toBeVisible();
});

test('a cover opens its album', async ({ api, app, page }) => {
  const { post } = await openArtist(api, app);

  await page.getByRole('button', { name: 'Open Post' }).tap();

  await expect(page).toHaveURL(`${app.url}/albums/${post.id}`);
});

test('500 albums scroll to the end with a bounded number of rows', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  const { artistId, albumIds } = await createDiscography(api, 500);
  await insertRatings(api, member, albumIds.slice(-120), 4);
  await app.open(`/artists/${artistId}`, member);
  await expect(page.getByText('Rated 120 of 500')).toBeVisible();

  await scrollPastOffset(page.getByTestId('artist-albums'), 36_000);

  await expect(
    page.getByRole('button', { name: /^Volume 500.*4 stars/ }),
  ).toBeVisible();
  expect(
    await page.getByRole('button', { name: /^Open Volume/ }).count(),
  ).toBeLessThan(50);
});

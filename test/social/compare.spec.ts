import { createAlbum } from '../../backend/test/support/albumFactory';
import {
  createMember,
  updateProfileRow,
} from '../../backend/test/support/factories';
import {
  postFollow,
  putRating,
} from '../../backend/test/support/socialFactory';
import { expect, test } from '../support/fixtures';

/** The viewer gives 5 stars to one new album per entry of `friendStars`. */
const createSharedRatings = async (api, friendStars) => {
  const viewer = await createMember(api);
  const friend = await createMember(api, { handle: 'b_sides' });
  await postFollow(viewer, friend);
  const albums = [];
  for (const stars of friendStars) {
    const album = await createAlbum(api);
    await putRating(viewer, album, 5);
    await putRating(friend, album, stars);
    albums.push(album);
  }
  return { viewer, friend, albums };
};

test('acceptance 8: star differences of 0, 1 and 2 show 75%', async ({
  api,
  app,
  page,
}) => {
  const { viewer, friend } = await createSharedRatings(api, [5, 4, 3]);
  await app.open(`/users/${friend.id}`, viewer);

  await page.getByRole('button', { name: 'Compare' }).tap();

  await expect(page.getByText('75%')).toBeVisible();
  await expect(page.getByRole('img', { name: 'You: 5 stars' })).toHaveCount(3);
});

test('comparing from an album lists one shared album without a score', async ({
  api,
  app,
  page,
}) => {
  const { viewer, albums } = await createSharedRatings(api, [2]);
  await app.open(`/albums/${albums[0].id}`, viewer);
  await expect(
    page.getByRole('button', { name: 'b_sides · 2 stars' }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Compare with a friend' }).tap();
  await page.getByRole('button', { name: /^b_sides Test Member/ }).tap();

  await expect(page.getByText('Not enough in common')).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'b_sides: 2 stars' }),
  ).toBeVisible();
});

test('a suspended member can compare from an album', async ({
  api,
  app,
  page,
}) => {
  const { viewer, albums } = await createSharedRatings(api, [2]);
  await updateProfileRow(api, viewer, { status: 'suspended' });
  await app.open(`/albums/${albums[0].id}`, viewer);

  await page.getByRole('button', { name: 'Compare with a friend' }).tap();

  await expect(page.getByText('Choose a friend')).toBeVisible();
});

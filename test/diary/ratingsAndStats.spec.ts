import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember, postLog } from '../../backend/test/support/factories';
import { expect, test } from '../support/fixtures';

const getAlbumButtons = page => page.getByRole('button', { name: /\d stars/ });

const chooseOption = async (page, chipName, optionName) => {
  await page.getByRole('button', { name: chipName }).tap();
  await page.getByRole('radio', { name: optionName }).tap();
};

test.beforeEach(async ({ api, app }) => {
  const member = await createMember(api);
  const addAlbum = (artistName, title, releaseDate, genre) =>
    createAlbum(api, { artistName, title, releaseDate, genre });
  const blue = await addAlbum('Joni Mitchell', 'Blue', '1971', 'folk');
  const homogenic = await addAlbum('Björk', 'Homogenic', '1997', 'electronic');
  const post = await addAlbum('Björk', 'Post', '1995', 'pop');
  await postLog(member, blue, { listenedOn: '2025-03-01', stars: 5 });
  await postLog(member, homogenic, {
    listenedOn: '2026-03-01',
    stars: 4,
    isRelisten: true,
  });
  await member.put(`/ratings/${post.id}`, { stars: 3 });
  await app.open('/diary', member);
});

test('ratings are filtered and sorted', async ({ page }) => {
  await page.getByRole('tab', { name: 'Ratings' }).tap();

  await chooseOption(page, 'Decade', '1990s');
  await chooseOption(page, 'Sort by', 'Most stars');

  await expect(getAlbumButtons(page)).toHaveText([/Homogenic/, /Post/]);
  await expect(page.getByText('2 albums · 3.5 average')).toBeVisible();
});

test('a rating changed offline shows at once in the grid', async ({
  app,
  page,
}) => {
  await page.getByRole('tab', { name: 'Ratings' }).tap();
  await page.getByRole('button', { name: 'Show as a grid' }).tap();
  await page
    .getByRole('button', { name: 'Blue · Joni Mitchell · 5 stars' })
    .tap();
  const starInput = page.getByRole('slider', { name: 'Your rating' });
  await expect(starInput).toHaveAttribute('aria-valuenow', '5');

  await app.goOffline();
  await starInput.getByTestId('star-2').tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(
    page.getByRole('button', { name: 'Blue · Joni Mitchell · 2 stars' }),
  ).toBeVisible();
  await expect(page.getByText('3 albums · 3.0 average')).toBeVisible();
});

test("a year's charts are readable by a screen reader", async ({ page }) => {
  await page.getByRole('tab', { name: 'Stats' }).tap();
  await page.getByRole('radio', { name: '2026' }).tap();

  for (const name of [
    'Mar: 1 listen',
    '4 stars: 1 listen',
    'Electronic · 1 listen · 4.0 average',
    '1990s: 1 listen',
  ]) {
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
  await expect(page.getByText('1 relisten')).toBeVisible();
});

test('a top artist of all time opens the Artist screen', async ({ page }) => {
  await page.getByRole('tab', { name: 'Stats' }).tap();

  await page
    .getByRole('button', { name: 'Björk · 2 albums · 3.5 average' })
    .tap();

  await expect(page.getByText('Rated 2 of 2')).toBeVisible();
});

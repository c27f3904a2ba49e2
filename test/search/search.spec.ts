import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember } from '../../backend/test/support/factories';
import { expect, test } from '../support/fixtures';

const HOMOGENIC_ROW = { name: /^Homogenic Björk/ };

let album;
let member;

test.beforeEach(async ({ api, app }) => {
  album = await createAlbum(api, { title: 'Homogenic', artistName: 'Björk' });
  member = await createMember(api);
  await app.open('/search', member);
});

test('a result shows my stars', async ({ page }) => {
  await member.put(`/ratings/${album.id}`, { stars: 4 });

  await page.getByRole('searchbox').fill('bjork homog');

  await expect(page.getByRole('button', HOMOGENIC_ROW)).toHaveAccessibleName(
    /4 stars/,
  );
});

test('the Artists tab opens an artist', async ({ page }) => {
  await page.getByRole('searchbox').fill('bjork');
  await page.getByRole('tab', { name: 'Artists' }).tap();

  await page.getByRole('button', { name: /^Björk/ }).tap();

  await expect(page).toHaveURL(new RegExp(`/artists/${album.artistId}$`));
});

test('the Users tab opens a profile', async ({ api, page }) => {
  const otherMember = await createMember(api, { handle: 'crate_digger' });
  await page.getByRole('searchbox').fill('crate');
  await page.getByRole('tab', { name: 'Users' }).tap();

  await page.getByRole('button', { name: /^crate_digger/ }).tap();

  await expect(page).toHaveURL(new RegExp(`/users/${otherMember.id}$`));
});

test('a late response does not replace a newer one', async ({ api, page }) => {
  await createAlbum(api, { title: 'Blue', artistName: 'Joni Mitchell' });
  const heldRoute = new Promise(resolve =>
    page.route('**/catalogue/search?q=joni*', resolve),
  );
  await page.getByRole('searchbox').fill('joni');
  await heldRoute;
  await page.getByRole('searchbox').fill('bjork');
  await expect(page.getByRole('button', HOMOGENIC_ROW)).toBeVisible();

  const lateResponse = page.waitForResponse('**/catalogue/search?q=joni*');
  await (await heldRoute).continue();
  await (await lateResponse).finished();

  await expect(page.getByRole('button', { name: /^Blue/ })).toHaveCount(0);
  await expect(page.getByRole('button', HOMOGENIC_ROW)).toBeVisible();
});

test('a search whose result was opened is offered again after a restart', async ({
  app,
  page,
}) => {
  await page.getByRole('searchbox').fill('bjork');
  await page.getByRole('button', HOMOGENIC_ROW).tap();
  await expect(page).toHaveURL(/albums/);
  await app.open('/search');

  await page.getByRole('button', { name: 'bjork', exact: true }).tap();

  await expect(page.getByRole('searchbox')).toHaveValue('bjork');
});

test('Retry recovers from a failed search', async ({ page }) => {
  await page.route(
    '**/catalogue/search*',
    route =>
      route.fulfill({
        status: 500,
        json: { error: { code: 'internal_error', message: '' } },
      }),
    { times: 1 },
  );
  await page.getByRole('searchbox').fill('bjork');
  await expect(page.getByText("Can't reach the music catalogue")).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(page.getByRole('button', HOMOGENIC_ROW)).toBeVisible();
});

test('offline, albums seen before are offered under the error', async ({
  app,
  page,
}) => {
  await page.getByRole('searchbox').fill('bjork');
  await page.getByRole('button', HOMOGENIC_ROW).tap();
  await expect(page.getByText('10 tracks')).toBeVisible();
  await app.goOffline();
  await app.open('/search');

  await page.getByRole('searchbox').fill('homogenic');

  await expect(page.getByText("Can't reach the music catalogue")).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Log Homogenic' }),
  ).toBeVisible();
});

test('offline, a rated album that was never opened is offered with its stars', async ({
  api,
  app,
  page,
}) => {
  const rater = await createMember(api);
  await rater.put(`/ratings/${album.id}`, { stars: 4 });
  await app.open('/search', rater);
  await page.getByRole('searchbox').waitFor();
  await page.waitForLoadState('networkidle');
  await app.goOffline();
  await app.open('/search');

  await page.getByRole('searchbox').fill('homogenic');

  await expect(
    page.getByRole('button', { name: /^Homogenic.*4 stars$/ }),
  ).toBeVisible();
});

test('an added album appears in the results that lacked it', async ({
  page,
}) => {
  await page.getByRole('searchbox').fill('Basement Cassettes');
  await page.getByRole('button', { name: 'Add a missing album' }).tap();
  await page
    .getByRole('textbox', { name: 'Artist' })
    .fill('The Test Pressings');
  await page.getByRole('textbox', { name: 'Year' }).fill('2019');

  await page.getByRole('button', { name: 'Add album' }).tap();
  await expect(page).toHaveURL(/albums/);
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(
    page.getByRole('button', {
      name: 'Basement Cassettes The Test Pressings · 2019',
    }),
  ).toBeVisible();
});

test('adding an album first offers likely matches', async ({ app, page }) => {
  await app.open('/add-album');
  await page.getByRole('textbox', { name: 'Artist' }).fill('Bjork');
  await page.getByRole('textbox', { name: 'Title' }).fill('Homogenik');

  await page.getByRole('button', HOMOGENIC_ROW).tap();

  await expect(page).toHaveURL(new RegExp(`/albums/${album.id}$`));
});

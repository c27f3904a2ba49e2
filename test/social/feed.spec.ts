import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember, postLog } from '../../backend/test/support/factories';
import {
  createMembers,
  getItemIds,
  postFollow,
} from '../../backend/test/support/socialFactory';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, signInWithCode } from '../support/signIn';
import { waitForStorageWrites } from '../support/storage';

const REVIEW_TEXT = 'A whole side lost at sea.';

const createAuthor = async api => {
  const author = await createMember(api, {
    handle: 'crate_digger',
    favouriteGenres: ['jazz'],
  });
  const album = await createAlbum(api, { title: 'Hounds of Love' });
  await postLog(author, album, { stars: 5, review: { body: REVIEW_TEXT } });
  return author;
};

const openFilledFeed = async (api, app) => {
  const author = await createAuthor(api);
  const reader = await createMember(api);
  await postFollow(reader, author);
  await app.open('/feed', reader);
  await expect(app.page.getByRole('article')).toContainText(REVIEW_TEXT);
  await waitForStorageWrites(app.page);
  return author;
};

test('acceptance 1: a new account gets an empty feed with suggestions, and following one fills it', async ({
  api,
  app,
  page,
}) => {
  await createAuthor(api);
  await createMember(api, { handle: 'night_owl' });
  await app.open('/');
  await signInWithCode(page, api, 'listener@example.com');
  await completeOnboarding(page, 'vinyl_fan');
  await expect(page.getByText('Your feed is empty')).toBeVisible();
  await expect(page.getByText('Also likes jazz')).toBeVisible();

  await page.getByRole('button', { name: 'Follow crate_digger' }).tap();

  await expect(page.getByRole('article')).toContainText(REVIEW_TEXT);
  await expect(
    page.getByRole('region', { name: 'Suggested for you' }),
  ).toContainText('night_owl');
});

test('acceptance 9: Common friends offers a user whom two followees follow', async ({
  api,
  app,
  page,
}) => {
  const [reader, ...friends] = await createMembers(api, 3);
  const target = await createMember(api, { handle: 'night_owl' });
  for (const friend of friends) {
    await postFollow(reader, friend);
    await postFollow(friend, target);
  }
  await app.open('/feed', reader);
  const card = page.getByRole('region', { name: 'Common friends' });
  await expect(card).toContainText('2 friends in common');

  await card.getByRole('button', { name: 'Follow night_owl' }).tap();

  await expect(card).toBeHidden();
  expect(await getItemIds(reader, `/users/${target.id}/followers`)).toContain(
    reader.id,
  );
});

test('a slow API shows the cached feed with a banner', async ({
  api,
  app,
  page,
}) => {
  await openFilledFeed(api, app);

  await page.route('**/api/**', () => {});
  await page.reload();

  await expect(page.getByRole('article')).toContainText(REVIEW_TEXT);
  await expect(page.getByRole('status')).toContainText('Slow connection');
});

test('a refresh shows new logs, and scrolling loads the next page', async ({
  api,
  app,
  page,
}) => {
  const author = await openFilledFeed(api, app);
  const album = await createAlbum(api, { title: 'Pink Moon' });
  for (let index = 0; index < 21; index++) {
    await postLog(author, album);
  }

  await page.getByRole('tab', { name: 'Feed' }).tap();
  await expect(page.getByText(REVIEW_TEXT)).toBeHidden();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(REVIEW_TEXT)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

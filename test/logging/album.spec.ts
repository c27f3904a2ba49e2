import { createMember, postLog } from '../../backend/test/support/factories';
import { signInWithCode } from '../support/signIn';
import {
  confirmDeletion,
  expect,
  getAverage,
  getButton,
  getOwnRating,
  getReviewInput,
  getSheet,
  getSheetStars,
  openSheet,
  saveSheet,
  tapStar,
  test,
} from './logSheet';

test('a rating is given, changed and removed with one tap each, and makes no log', async ({
  api,
  page,
  album,
  openAlbum,
  listLogs,
  getServerStars,
}) => {
  await postLog(await createMember(api), album, { stars: 5 });
  await openAlbum();

  await tapStar(getOwnRating(page), 2);
  await expect(getAverage(page)).toHaveAccessibleName('Average 3.5, 2 ratings');

  await tapStar(getOwnRating(page), 5);
  await expect(
    page.getByRole('img', { name: '5 stars: 2 ratings' }),
  ).toBeVisible();
  await expect.poll(getServerStars).toBe(5);

  await tapStar(getOwnRating(page), 5);
  await expect(getAverage(page)).toHaveAccessibleName('Average 5.0, 1 rating');
  await expect.poll(getServerStars).toBeNull();
  expect(await listLogs()).toEqual([]);
});

test('reviews sort by Popular or Recent, and a like shows in both', async ({
  api,
  page,
  openAlbum,
  postOtherReview,
}) => {
  const olderReview = await postOtherReview('b_sides', {
    body: 'Older',
  });
  await postOtherReview('tape_loop', { body: 'Newer' });
  await (await createMember(api)).put(`/reviews/${olderReview.id}/like`);
  await openAlbum();
  const reviews = page.getByRole('article');
  const getTopReviewText = () =>
    reviews.evaluateAll(
      cards =>
        cards.sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )[0]?.textContent,
    );
  await expect.poll(getTopReviewText).toMatch('Older');

  const response = page.waitForResponse('**/like');
  await getButton(page, 'Like, 1 like').tap();
  expect(await (await response).json()).toEqual({
    isLiked: true,
    likeCount: 2,
  });
  await getButton(page, 'Sort reviews: Popular').tap();
  await page.getByRole('radio', { name: 'Recent' }).tap();

  await expect.poll(getTopReviewText).toMatch('Newer');
  await expect(getButton(page, 'Unlike, 2 likes')).toBeVisible();
});

test('a guest reveals a spoiler and unfolds its long text', async ({
  app,
  page,
  album,
  postOtherReview,
}) => {
  await postOtherReview('b_sides', {
    body: 'The hidden track returns. '.repeat(30),
    hasSpoilers: true,
  });
  await app.open(`/albums/${album.id}`);
  const review = page.getByRole('article');
  await expect(review).toContainText('Spoilers');
  expect(await review.innerHTML()).not.toContain('hidden track');

  await getButton(page, 'Spoilers. Tap to read').tap();
  const foldedBox = await review.getByText('hidden track').boundingBox();
  await review.getByText('Read more').tap();

  await expect(review).toContainText('Show less');
  const unfoldedBox = await review.getByText('hidden track').boundingBox();
  expect(unfoldedBox.height).toBeGreaterThan(foldedBox.height * 2);
});

test('a guest who taps Log signs in and returns to the Log sheet', async ({
  api,
  app,
  page,
  member,
  album,
}) => {
  await app.open(`/albums/${album.id}`);

  await getButton(page, 'Log').tap();
  await signInWithCode(page, api, member.email);

  await expect(getSheet(page)).toHaveAccessibleName('Log Homogenic');
});

test("another member's review can be reported and not edited", async ({
  page,
  openAlbum,
  postOtherReview,
}) => {
  const review = await postOtherReview('b_sides', {
    body: 'Buy followers',
  });
  await openAlbum();

  await getButton(page, 'Options for the review by b_sides').tap();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    'Report review',
    'Cancel',
  ]);
  await getButton(page, 'Report review').tap();

  await expect(page).toHaveURL(`/report/review/${review.id}`);
});

test('an imported review without a log can be edited and deleted', async ({
  api,
  page,
  member,
  album,
  openAlbum,
}) => {
  await api.db
    .insertInto('reviews')
    .values({
      user_id: member.id,
      album_id: album.id,
      body: 'Imported',
      search_text: 'imported',
      has_spoilers: false,
    })
    .execute();
  const listReviews = () =>
    api.db.selectFrom('reviews').select(['body', 'log_id']).execute();
  const menuButton = getButton(page, 'Options for the review by vinyl_fan');
  await openAlbum();

  await menuButton.tap();
  await openSheet(page, 'Edit review');
  await expect(getSheetStars(page)).toBeHidden();
  await getReviewInput(page).fill('Rewritten');
  await saveSheet(page);
  await expect(page.getByRole('article')).toContainText('RewrittenEdited');
  await expect.poll(listReviews).toEqual([{ body: 'Rewritten', log_id: null }]);

  await menuButton.tap();
  await confirmDeletion(page, 'review');
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await expect.poll(listReviews).toEqual([]);
});

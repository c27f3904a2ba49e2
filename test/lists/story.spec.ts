import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember, postLog } from '../../backend/test/support/factories';
import {
  createDiscography,
  postTierList,
} from '../../backend/test/support/listFactory';
import { expect, test } from '../support/fixtures';
import {
  addSolidCover,
  countGroups,
  exportStory,
  findPixels,
  getContentBounds,
} from './storyImages';

const COVER_COLOR = [20, 160, 220];
const STAR_COLOR = [255, 192, 67];
const TEXT_COLOR = [255, 255, 255];

const openComposer = page =>
  page.getByRole('button', { name: 'Share story' }).last().tap();

const expectClearOfStoryControls = async image => {
  const { top, bottom } = await getContentBounds(image);
  expect(top).toBeGreaterThanOrEqual(250);
  expect(bottom).toBeLessThan(1920 - 250);
};

test("acceptance 7: without media access, a review's story is shared as a 1080x1920 PNG with the cover, stars and handle", async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api, { handle: 'vinyl_fan' });
  const album = await createAlbum(api, { title: 'Blue' });
  await addSolidCover(api, album, COVER_COLOR);
  await postLog(member, album, { stars: 4, review: { body: 'Yes' } });
  await app.denyMediaPermission();
  await app.open(`/albums/${album.id}`, member);

  await page.getByRole('button', { name: 'Options for the review' }).tap();
  await openComposer(page);
  await expect(page.getByLabel('Excerpt')).toHaveValue('Yes');
  await page.getByRole('button', { name: 'Save to device' }).tap();
  await expect(
    page.getByText("isn't allowed to add to your photos"),
  ).toBeVisible();
  const image = await exportStory(page, 'Share');

  expect(await image.metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1920,
  });
  expect((await findPixels(image, COVER_COLOR)).length).toBeGreaterThan(
    700 ** 2,
  );
  expect(countGroups(await findPixels(image, STAR_COLOR), 'x')).toBe(4);
  // The white lines are the title, the excerpt and the handle.
  expect(countGroups(await findPixels(image, TEXT_COLOR), 'y')).toBe(3);
});

test('the longest texts stay clear of the top and bottom 250 pixels', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api, { handle: 'w'.repeat(20) });
  const album = await createAlbum(api, {
    title: '風街ろまん'.repeat(40),
    artistName: 'はっぴいえんど'.repeat(20),
  });
  await postLog(member, album, {
    stars: 5,
    review: { body: '🎧'.repeat(300) },
  });
  await app.open(`/albums/${album.id}`, member);

  await openComposer(page);

  await expectClearOfStoryControls(await exportStory(page, 'Share'));
});

test('a cover that failed to load is drawn after Retry', async ({
  api,
  app,
  page,
}) => {
  const album = await createAlbum(api);
  await addSolidCover(api, album, COVER_COLOR);
  await page.route('**/*-story.jpg', route => route.abort(), { times: 1 });
  await app.open(`/albums/${album.id}`, await createMember(api));
  await openComposer(page);

  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByText("A cover couldn't be loaded")).toBeHidden();
  const image = await exportStory(page, 'Share');

  expect((await findPixels(image, COVER_COLOR)).length).toBeGreaterThan(
    700 ** 2,
  );
});

test('a story of eight tiers shows every tier, clear of the top and bottom', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  const albums = await createDiscography(api, [...'SABCDEFG']);
  await Promise.all(
    albums.map(album => addSolidCover(api, album, COVER_COLOR)),
  );
  const list = await postTierList(
    member,
    Object.fromEntries(albums.map(album => [album.title, [album]])),
  );
  await app.open(`/tier-lists/${list.id}`, member);

  await openComposer(page);
  const image = await exportStory(page, 'Save to device');

  expect(countGroups(await findPixels(image, COVER_COLOR), 'y')).toBe(8);
  await expectClearOfStoryControls(image);
});

import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember, postLog } from '../../backend/test/support/factories';
import { test as base, expect } from '../support/fixtures';
import { getButton } from '../support/locators';

export const test = base.extend({
  member: async ({ api }, provide) =>
    provide(await createMember(api, { handle: 'vinyl_fan' })),
  album: async ({ api }, provide) =>
    provide(
      await createAlbum(api, { title: 'Homogenic', artistName: 'Björk' }),
    ),
  /** Starts the app as `member`, at the Album screen of `album` or at `subpath` below it. */
  openAlbum: ({ app, member, album }, provide) =>
    provide((subpath = '') =>
      app.open(`/albums/${album.id}${subpath}`, member),
    ),
  /** Logs `album` as `member` through the API. */
  postOwnLog: ({ member, album }, provide) =>
    provide(fields => postLog(member, album, fields)),
  /** Reviews `album` with 5 stars as a new member named `handle`, and returns the review. */
  postOtherReview: ({ api, album }, provide) =>
    provide(async (handle, review) => {
      const author = await createMember(api, { handle });
      return (await postLog(author, album, { stars: 5, review })).review;
    }),
  listLogs: ({ member }, provide) =>
    provide(async () => (await member.get('/diary')).body.items),
  getServerStars: ({ member, album }, provide) =>
    provide(async () => {
      const { body } = await member.get(`/catalogue/albums/${album.id}`);
      return body.viewerRating?.stars ?? null;
    }),
});

export { expect, getButton };

export const getSheet = page =>
  page.getByRole('dialog', { name: /^(Log|Edit) / });

export const getReviewInput = page =>
  getSheet(page).getByRole('textbox', { name: 'Review' });

export const getSheetStars = page =>
  getSheet(page).getByRole('slider', { name: 'Stars' });

export const getOwnRating = page =>
  page.getByRole('slider', { name: 'Your rating' });

export const getAverage = page =>
  page.getByRole('group', { name: /^Average|^No ratings yet/ });

export const tapStar = (slider, stars) =>
  slider.getByTestId(`star-${stars}`).tap();

/** Taps the button `buttonName` and waits until the sheet has slid in and takes touches. */
export const openSheet = async (page, buttonName = 'Log') => {
  await getButton(page, buttonName).tap();
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await getButton(getSheet(page), 'Close').tap({ trial: true });
};

export const saveSheet = async page => {
  await getButton(page, 'Save').tap();
  await expect(getSheet(page)).toBeHidden();
};

/** In an open menu, taps Delete for `recordName` ("log" or "review") and confirms. */
export const confirmDeletion = async (page, recordName) => {
  await getButton(page, `Delete ${recordName}`).tap();
  const dialog = page.getByRole('dialog', {
    name: `Delete this ${recordName}?`,
  });
  await getButton(dialog, `Delete ${recordName}`).tap();
};

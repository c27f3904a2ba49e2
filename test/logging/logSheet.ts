import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember } from '../../backend/test/support/factories';
import { test as base, expect } from '../support/fixtures';

export const test = base.extend({
  member: async ({ api }, provide) =>
    provide(await createMember(api, { handle: 'vinyl_fan' })),
  album: async ({ api }, provide) =>
    provide(
      await createAlbum(api, { title: 'Homogenic', artistName: 'Björk' }),
    ),
});

export { expect };

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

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

/** Taps the button `buttonName` and waits until the sheet has slid in. */
export const openSheet = async (page, buttonName = 'Log') => {
  await getButton(page, buttonName).tap();
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
};

export const saveSheet = async page => {
  await getButton(page, 'Save').tap();
  await expect(getSheet(page)).toBeHidden();
};

export const listLogs = async member => (await member.get('/diary')).body.items;

export const getServerStars = async (member, album) =>
  (await member.get(`/catalogue/albums/${album.id}`)).body.viewerRating
    ?.stars ?? null;

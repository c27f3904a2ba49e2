import { createMember } from '../../backend/test/support/factories';
import {
  createDiscography,
  postTierList,
} from '../../backend/test/support/listFactory';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { dragSortableItem } from '../support/touch';

const TITLES = ['Debut', 'Post', 'Homogenic', 'Vespertine'];

const getZone = (page, name) => page.getByRole('group', { name, exact: true });

const dragAlbum = async (page, title, zoneName) => {
  const zone = getZone(page, zoneName);
  await dragSortableItem(getButton(page, title), zone);
  await expect(getButton(zone, title)).toBeVisible();
};

const getSavedTiers = async (member, list) => {
  const { body } = await member.get(`/tierlists/${list.id}`);
  return body.tiers.map(tier => [
    tier.label,
    ...tier.albums.map(album => album.title),
  ]);
};

/** Opens the editor on a draft with Debut and Post in S, Homogenic in A, and an empty B. */
const openDraftEditor = async (api, app) => {
  const member = await createMember(api);
  const [debut, post, homogenic] = await createDiscography(api, TITLES);
  const list = await postTierList(
    member,
    { S: [debut, post], A: [homogenic], B: [] },
    { state: 'draft' },
  );
  await app.open(
    `/artists/${list.artistId}/tier-list?tierListId=${list.id}`,
    member,
  );
  await expect(getButton(app.page, 'Vespertine')).toBeVisible();
  return { member, list };
};

test("acceptance 6: three dragged albums are published to the profile and a follower's feed", async ({
  api,
  app,
  page,
}) => {
  const author = await createMember(api);
  const follower = await createMember(api);
  await follower.post('/follows', { userId: author.id });
  const [{ artistId }] = await createDiscography(api, TITLES, 'Björk');
  await app.open(`/artists/${artistId}`, author);

  await page.getByRole('button', { name: /tier list/i }).tap();
  await dragAlbum(page, 'Homogenic', 'Tier S');
  await dragAlbum(page, 'Post', 'Tier A');
  await dragAlbum(page, 'Debut', 'Tier D');
  await getButton(page, 'Publish').tap();
  await expect(
    page.getByRole('heading', { name: 'Björk, ranked' }),
  ).toBeVisible();

  const card = page.getByRole('button', { name: /Björk, ranked.*3 albums/ });
  await app.open('/profile');
  await page.getByRole('tab', { name: 'Tier lists' }).tap();
  await expect(card).toBeVisible();
  await app.open('/feed', follower);
  await card.tap();
  await expect(getZone(page, 'Tier S')).toContainText('Homogenic');
});

test('a drag moves an album within its tier, to another tier and back to the pool', async ({
  api,
  app,
  page,
}) => {
  const { member, list } = await openDraftEditor(api, app);

  await dragSortableItem(getButton(page, 'Post'), getButton(page, 'Debut'));
  await dragAlbum(page, 'Homogenic', 'Tier B');
  await dragAlbum(page, 'Homogenic', 'Unranked');
  await getButton(page, 'Save').tap();

  await expect
    .poll(() => getSavedTiers(member, list))
    .toEqual([['S', 'Post', 'Debut'], ['A'], ['B']]);
});

test('a tap moves an album without dragging', async ({ api, app, page }) => {
  await openDraftEditor(api, app);

  await getButton(page, 'Vespertine').tap();
  await page.getByRole('radio', { name: 'Tier B' }).tap();

  await expect(getButton(getZone(page, 'Tier B'), 'Vespertine')).toBeVisible();
});

test('tiers are renamed, added and removed', async ({ api, app, page }) => {
  const { member, list } = await openDraftEditor(api, app);

  await page.getByRole('tab', { name: 'Tiers' }).tap();
  await page.getByLabel('Name of tier 1').fill('Essential');
  await getButton(page, 'Add tier').tap();
  await getButton(page, 'Remove tier A').tap();
  await page.getByRole('tab', { name: 'Albums' }).tap();
  await getButton(page, 'Save').tap();

  await expect(getButton(getZone(page, 'Unranked'), 'Homogenic')).toBeVisible();
  await expect
    .poll(() => getSavedTiers(member, list))
    .toEqual([['Essential', 'Debut', 'Post'], ['B'], ['C']]);
});

test('Back asks before dropping unsaved changes', async ({
  api,
  app,
  page,
}) => {
  await openDraftEditor(api, app);
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill('Second thoughts');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Keep editing').tap();

  await expect(nameField).toHaveValue('Second thoughts');
});

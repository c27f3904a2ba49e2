import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember, postLog } from '../../backend/test/support/factories';
import {
  createPrivateMember,
  getItemIds,
  postFollow,
} from '../../backend/test/support/socialFactory';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { signInWithCode } from '../support/signIn';

test("a blocked user no longer sees the blocker's review, until unblocked", async ({
  api,
  app,
  page,
  secondApp,
}) => {
  const album = await createAlbum(api);
  const blocker = await createMember(api);
  const blocked = await createMember(api, { handle: 'loudness_war' });
  await postLog(blocker, album, { review: { body: 'A quiet triumph.' } });
  await postLog(blocked, album, { review: { body: 'Too quiet.' } });
  await secondApp.open(`/albums/${album.id}`, blocked);
  const review = secondApp.page.getByText('A quiet triumph.');
  await expect(review).toBeVisible();

  await app.open(`/users/${blocked.id}`, blocker);
  await getButton(page, 'Block loudness_war').tap();
  await getButton(page, 'Block').tap();
  await expect(page.getByText('Blocked loudness_war')).toBeVisible();

  await secondApp.page.reload();
  await expect(secondApp.page.getByText('Too quiet.')).toBeVisible();
  await expect(review).toBeHidden();

  await app.open('/settings/blocked');
  await getButton(page, 'Unblock loudness_war').tap();
  await getButton(page, 'Unblock').tap();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();

  await secondApp.page.reload();
  await expect(review).toBeVisible();
});

test('a private profile opens once its owner accepts the request', async ({
  api,
  app,
  page,
  secondApp,
}) => {
  const owner = await createPrivateMember(api, { handle: 'locked_groove' });
  const requester = await createMember(api, { handle: 'b_sides' });
  await postLog(owner, await createAlbum(api, { title: 'Dummy' }));
  await app.open(`/users/${owner.id}`, requester);
  await getButton(page, 'Follow locked_groove').tap();
  await expect(getButton(page, /^Requested/)).toBeEnabled();
  await expect(page.getByText('This account is private')).toBeVisible();

  await secondApp.open('/profile', owner);
  await getButton(secondApp.page, '1 follow request').tap();
  await getButton(secondApp.page, 'Accept b_sides').tap();
  await expect(secondApp.page.getByText('No requests waiting')).toBeVisible();

  await page.reload();
  await expect(getButton(page, /^Dummy/)).toBeVisible();
});

test('the owner removes a follower', async ({ api, app, page }) => {
  const owner = await createMember(api);
  await postFollow(await createMember(api, { handle: 'b_sides' }), owner);
  await app.open('/profile', owner);

  await getButton(page, '1 follower').tap();
  await getButton(page, 'Remove b_sides from your followers').tap();
  await getButton(page, 'Remove').tap();
  await getButton(page, 'Back').tap();

  await expect(getButton(page, '0 followers')).toBeVisible();
});

test('a guest who signs in from Follow is following', async ({
  api,
  app,
  page,
}) => {
  const owner = await createMember(api, { handle: 'b_sides' });
  const visitor = await createMember(api);
  await app.open(`/users/${owner.id}`);

  await getButton(page, 'Follow b_sides').tap();
  await signInWithCode(page, api, visitor.email);

  await expect(getButton(page, 'Unfollow b_sides')).toBeEnabled();
  await expect(getButton(page, '1 follower')).toBeVisible();
  expect(await getItemIds(owner, `/users/${owner.id}/followers`)).toEqual([
    visitor.id,
  ]);
});

test('a failed follow shows an error and restores the button', async ({
  api,
  app,
  page,
}) => {
  const owner = await createMember(api, { handle: 'b_sides' });
  await app.open(`/users/${owner.id}`, await createMember(api));
  await expect(page.getByText('No listens yet')).toBeVisible();
  await app.goOffline();

  await getButton(page, 'Follow b_sides').tap();

  await expect(page.getByText("Can't reach Fullspin")).toBeVisible();
  await expect(getButton(page, 'Follow b_sides')).toBeEnabled();
});

test('Edit profile saves the handle, the bio and a pinned album', async ({
  api,
  app,
  page,
}) => {
  await createAlbum(api, { title: 'Homogenic', artistName: 'Björk' });
  await app.open('/profile', await createMember(api));
  await getButton(page, 'Edit profile').tap();

  await page.getByRole('textbox', { name: 'Handle' }).fill('vinyl_fan');
  await page.getByRole('textbox', { name: 'Bio' }).fill('No skips.');
  await getButton(page, 'Pin an album').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Pin an album').tap();
  await page.getByRole('searchbox').fill('homogenic');
  await getButton(page, /^Homogenic/).tap();
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('heading', { name: 'vinyl_fan' })).toBeVisible();
  await expect(getButton(page, 'Homogenic · Björk')).toBeVisible();
  await expect(page.getByText('No skips.')).toBeVisible();
});

test('a log saved offline is on the profile at its first visit', async ({
  api,
  app,
  page,
}) => {
  const album = await createAlbum(api, {
    title: 'Blue',
    artistName: 'Joni Mitchell',
  });
  const member = await createMember(api);
  const profileResponse = page.waitForResponse(`**/api/users/${member.id}`);
  await app.open(`/albums/${album.id}`, member);
  await getButton(page, /^Log( Blue)?$/).tap();
  await profileResponse;
  await app.goOffline();

  await getButton(page, 'Save').tap();
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Profile' }).tap();

  await expect(getButton(page, 'Blue · Joni Mitchell')).toBeVisible();
});

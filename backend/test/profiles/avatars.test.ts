import sharp from 'sharp';
import { expect, test } from 'vitest';

import { deleteUnusedAvatars } from '../../src/services/profiles/avatars';
import { createMember } from '../support/factories';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const member = await createMember(api);

const createImage = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });
const SMALL_PNG = await createImage(10, 10).png().toBuffer();

const postAvatar = content => {
  const formData = new FormData();
  formData.append('file', new Blob([content]), 'photo.jpg');
  return member.post('/media', formData);
};

const getAvatar = avatarKey => api.guest.get(`/media/avatars/${avatarKey}.jpg`);

test('an avatar is stored resized and without metadata', async () => {
  const { body } = await postAvatar(
    await createImage(900, 600)
      .withExif({ IFD0: { Artist: 'Secret' } })
      .jpeg()
      .toBuffer(),
  );

  const { width, height, exif } = await sharp(
    (await getAvatar(body.avatarKey)).body,
  ).metadata();

  expect({ width, height, exif }).toEqual({
    width: 320,
    height: 320,
    exif: undefined,
  });
});

test('an avatar is stored upright', async () => {
  // Red on the left and blue on the right; orientation 6 rotates red to the top.
  const photo = createImage(50, 100)
    .extend({ right: 50, background: 'blue' })
    .withMetadata({ orientation: 6 });
  const { body } = await postAvatar(await photo.jpeg().toBuffer());

  const [topRightRed] = await sharp((await getAvatar(body.avatarKey)).body)
    .extract({ left: 310, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();

  expect(topRightRed).toBeGreaterThan(200);
});

test.each([
  ['an empty file', ''],
  ['text', 'not an image'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is rejected', async (_description, content) => {
  expect((await postAvatar(content)).body.error.code).toBe('invalid_image');
});

test('a file over 10 MB is a 413 that names the limit', async () => {
  const { status, body } = await postAvatar(Buffer.alloc(10 * 2 ** 20 + 1));

  expect([status, body.error.message]).toEqual([
    413,
    expect.stringContaining('10 MB'),
  ]);
});

test("another member's avatar key is rejected", async () => {
  const { body } = await postAvatar(SMALL_PNG);
  const stranger = await createMember(api);

  expect((await stranger.patch('/profile', body)).status).toBe(400);
});

test('the clean-up job deletes only the avatars that no profile uses', async () => {
  const { body: unusedAvatar } = await postAvatar(SMALL_PNG);
  const { body: usedAvatar } = await postAvatar(SMALL_PNG);
  await member.patch('/profile', usedAvatar);
  await api.db
    .updateTable('avatars')
    .set({ created_at: '2020-01-01' })
    .execute();

  await deleteUnusedAvatars(api.context);

  expect((await getAvatar(unusedAvatar.avatarKey)).status).toBe(404);
  expect((await getAvatar(usedAvatar.avatarKey)).status).toBe(200);
});

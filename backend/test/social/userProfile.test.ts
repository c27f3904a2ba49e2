import { expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember, postLog, updateProfileRow } from '../support/factories';
import {
  createPrivateMember,
  postFollow,
  putRating,
} from '../support/socialFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const albums = [
  await createAlbum(api),
  await createAlbum(api),
  await createAlbum(api),
];

test('the album count is of distinct albums logged or rated', async () => {
  const member = await createMember(api);
  await postLog(member, albums[0], { stars: 4 });
  await postLog(member, albums[0]);
  await postLog(member, albums[1]);
  await putRating(member, albums[2], 3);

  expect((await api.guest.get(`/users/${member.id}`)).body.albumCount).toBe(3);
});

test('pinned albums keep their order', async () => {
  const member = await createMember(api);
  const pinnedAlbums = [albums[2], albums[0], albums[1]];

  await member.patch('/profile', {
    pinnedAlbumIds: pinnedAlbums.map(({ id }) => id),
  });

  expect(
    (await api.guest.get(`/users/${member.id}`)).body.pinnedAlbums,
  ).toEqual(pinnedAlbums);
});

test('a private account shows a requester only its names and counts', async () => {
  const owner = await createPrivateMember(api);
  const requester = await createMember(api);
  await owner.patch('/profile', {
    bio: 'For friends',
    pinnedAlbumIds: [albums[0].id],
  });
  await postLog(owner, albums[0]);
  await postFollow(requester, owner);

  expect((await requester.get(`/users/${owner.id}`)).body).toEqual({
    id: owner.id,
    handle: owner.handle,
    displayName: owner.displayName,
    avatarKey: null,
    isPrivate: true,
    followState: 'pending',
    albumCount: 1,
    followerCount: 0,
    followingCount: 0,
    followRequestCount: 0,
    followsViewer: false,
    isHidden: false,
    isContentVisible: false,
    bio: '',
    favouriteGenres: [],
    pinnedAlbums: [],
  });
});

test('a hidden profile shows its bio, labelled, to the owner alone', async () => {
  const owner = await createMember(api);

  await updateProfileRow(api, owner, { bio: 'Spam', visibility: 'hidden' });

  expect((await owner.get(`/users/${owner.id}`)).body).toMatchObject({
    bio: 'Spam',
    isHidden: true,
  });
  expect((await api.guest.get(`/users/${owner.id}`)).body).toMatchObject({
    bio: '',
    isHidden: false,
  });
});

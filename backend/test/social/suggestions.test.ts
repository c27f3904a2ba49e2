import { describe, expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember, postLog, updateProfileRow } from '../support/factories';
import {
  createMembers,
  createPrivateMember,
  getItemIds,
  postFollow,
} from '../support/socialFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();

describe('common friends', () => {
  const PATH = '/feed/common-friends';

  /** Returns a viewer with `friendCount` followees, who all follow `target`. */
  const createViewer = async (target, friendCount) => {
    const [viewer, ...friends] = await createMembers(api, friendCount + 1);
    for (const friend of friends) {
      await postFollow(viewer, friend);
      await postFollow(friend, viewer);
      await postFollow(friend, target);
    }
    return viewer;
  };

  test('a user whom two followees follow is suggested, and the viewer is not', async () => {
    const target = await createMember(api);
    const viewer = await createViewer(target, 2);

    expect((await viewer.get(PATH)).body.items).toMatchObject([
      { id: target.id, commonFriendCount: 2 },
    ]);
  });

  test('one followee is not enough', async () => {
    const viewer = await createViewer(await createMember(api), 1);

    expect(await getItemIds(viewer, PATH)).toEqual([]);
  });

  test('a user whom the viewer follows is not suggested', async () => {
    const target = await createMember(api);
    const viewer = await createViewer(target, 2);

    await postFollow(viewer, target);

    expect(await getItemIds(viewer, PATH)).toEqual([]);
  });

  test("followees' pending requests do not count", async () => {
    const viewer = await createViewer(await createPrivateMember(api), 2);

    expect(await getItemIds(viewer, PATH)).toEqual([]);
  });

  test('the follows of an account that has not approved the viewer do not count', async () => {
    const target = await createMember(api);
    const viewer = await createViewer(target, 1);
    const privateMember = await createPrivateMember(api);

    await postFollow(privateMember, target);
    await postFollow(viewer, privateMember);

    expect(await getItemIds(viewer, PATH)).toEqual([]);
  });
});

describe('suggestions', () => {
  const PATH = '/feed/suggestions';

  test('users who share a genre come first, then the most recently active', async () => {
    const album = await createAlbum(api);
    const viewer = await createMember(api, {
      favouriteGenres: ['jazz', 'folk'],
    });
    const inactiveFan = await createMember(api, { favouriteGenres: ['folk'] });
    const activeFan = await createMember(api, {
      favouriteGenres: ['jazz', 'pop'],
    });
    const otherMember = await createMember(api, { favouriteGenres: ['metal'] });
    await postLog(activeFan, album);
    await postLog(otherMember, album);

    expect((await viewer.get(PATH)).body.items.slice(0, 3)).toMatchObject([
      { id: activeFan.id, sharedGenres: ['jazz'] },
      { id: inactiveFan.id, sharedGenres: ['folk'] },
      { id: otherMember.id, sharedGenres: [] },
    ]);
  });

  test.each([
    { is_private: true },
    { status: 'suspended' },
    { visibility: 'hidden' },
  ])('a profile with %o is not suggested', async columns => {
    const viewer = await createMember(api, { favouriteGenres: ['blues'] });
    const other = await createMember(api, { favouriteGenres: ['blues'] });
    expect(await getItemIds(viewer, PATH)).toContain(other.id);

    await updateProfileRow(api, other, columns);

    expect(await getItemIds(viewer, PATH)).not.toContain(other.id);
  });
});

import { expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember } from '../support/factories';
import {
  buildRankingInput,
  buildTierListInput,
  createDiscography,
  postRanking,
  postTierList,
} from '../support/listFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const member = await createMember(api);
const albums = await createDiscography(
  api,
  ['Debut', 'Post', 'Homogenic'],
  'Björk',
);
const [debut, post, homogenic] = albums;

const getActivities = list =>
  api.db
    .selectFrom('activities')
    .selectAll()
    .where('list_id', '=', list.id)
    .execute();

const createIds = count =>
  Array.from({ length: count }, (_, index) => String(index + 1));
const createTier = (albumIds = [], label = 'S') => ({ label, albumIds });

test('a tier list is read back with its tiers and albums in order', async () => {
  const { id } = await postTierList(member, {
    S: [homogenic, debut],
    A: [],
    B: [post],
  });

  const { body } = await api.guest.get(`/tierlists/${id}`);

  expect(body).toMatchObject({
    author: { handle: member.handle },
    artistName: 'Björk',
    albumCount: 3,
    tiers: [
      { label: 'S', albums: [homogenic, debut] },
      { label: 'A', albums: [] },
      { label: 'B', albums: [post] },
    ],
  });
});

test('a ranking without an id or a state is a new draft', async () => {
  const { body } = await member.post('/rankings', {
    title: ' Top two ',
    albumIds: [post.id, debut.id],
  });

  expect(body).toMatchObject({
    title: 'Top two',
    state: 'draft',
    albums: [post, debut],
  });
  expect(await getActivities(body)).toEqual([]);
});

test('concurrent requests with one id create one list and one activity', async () => {
  const author = await createMember(api);
  const input = buildRankingInput(albums);

  await Promise.all(
    Array.from({ length: 8 }, () => postRanking(author, albums, input)),
  );

  expect(
    (await author.get(`/users/${author.id}/rankings`)).body.items,
  ).toHaveLength(1);
  expect(await getActivities(input)).toHaveLength(1);
});

test('saving an existing id replaces the content', async () => {
  const { id } = await postRanking(member, albums);

  await postRanking(member, [homogenic], { id, title: 'Only one' });

  expect((await member.get(`/rankings/${id}`)).body).toMatchObject({
    title: 'Only one',
    albums: [homogenic],
  });
});

test('publishing a draft inserts its activity', async () => {
  const list = await postRanking(member, albums, { state: 'draft' });

  await member.patch(`/rankings/${list.id}`, { state: 'published' });

  expect(await getActivities(list)).toHaveLength(1);
});

test('editing and republishing keep the first activity', async () => {
  const list = await postRanking(member, albums);
  const firstActivities = await getActivities(list);

  await member.patch(`/rankings/${list.id}`, { state: 'draft' });
  await postRanking(member, [post], { id: list.id });

  expect(await getActivities(list)).toEqual(firstActivities);
});

test('an empty list cannot be published', async () => {
  const { id } = await postRanking(member, [], { state: 'draft' });

  const response = await member.patch(`/rankings/${id}`, {
    state: 'published',
  });

  expect(response.status).toBe(400);
  expect((await member.get(`/rankings/${id}`)).body.state).toBe('draft');
});

test('deleting a list removes it and its activity', async () => {
  const list = await postTierList(member, { S: albums, A: [] });

  await member.delete(`/tierlists/${list.id}`);

  expect((await member.get(`/tierlists/${list.id}`)).status).toBe(404);
  expect(await getActivities(list)).toEqual([]);
});

test('another member cannot replace, unpublish or delete a list', async () => {
  const list = await postRanking(member, albums);
  const other = await createMember(api);
  const url = `/rankings/${list.id}`;

  const responses = [
    await other.post('/rankings', buildRankingInput([post], { id: list.id })),
    await other.patch(url, { state: 'draft' }),
    await other.delete(url),
  ];

  expect(responses.map(response => response.status)).toEqual([409, 404, 404]);
  expect((await member.get(url)).body).toEqual(list);
});

test("a tier list's id cannot be saved as a ranking", async () => {
  const { id } = await postTierList(member, { S: albums, A: [] });

  const response = await member.post(
    '/rankings',
    buildRankingInput(albums, { id }),
  );

  expect(response.status).toBe(409);
});

test("another artist's album is refused in a tier list", async () => {
  const input = buildTierListInput({ S: [debut], A: [await createAlbum(api)] });

  const { body } = await member.post('/tierlists', input);

  expect(body.error.fields).toEqual({
    tiers: 'must contain only albums by artistId',
  });
});

test('a tier list stays editable after a saved album changes artist', async () => {
  const album = await createAlbum(api);
  const { id } = await postTierList(member, { S: [album], A: [] });
  await api.db
    .updateTable('albums')
    .set({ artist_id: debut.artistId })
    .where('id', '=', album.id)
    .execute();

  const list = await postTierList(member, { S: [], A: [album] }, { id });

  expect(list.tiers.map(tier => tier.albumCount)).toEqual([0, 1]);
});

test('an unknown album is a 404', async () => {
  const response = await member.post(
    '/rankings',
    buildRankingInput([{ id: '999999' }]),
  );

  expect(response.status).toBe(404);
});

test.each([
  ['title', { title: ' ' }],
  ['title', { title: 'x'.repeat(81) }],
  ['tiers', { tiers: [createTier()] }],
  ['tiers', { tiers: Array(9).fill(createTier()) }],
  ['tiers', { tiers: [createTier([debut.id]), createTier([debut.id])] }],
  ['tiers', { tiers: [createTier(createIds(201)), createTier()] }],
  ['tiers.1.label', { tiers: [createTier(), createTier([], 'x'.repeat(13))] }],
  ['tiers.1.label', { tiers: [createTier(), createTier([], 'a\0b')] }],
])(
  'a tier list with an invalid %s is a 400 (case %#)',
  async (fieldPath, fields) => {
    const input = buildTierListInput({ S: albums, A: [] }, fields);

    const { status, body } = await member.post('/tierlists', input);

    expect(status).toBe(400);
    expect(Object.keys(body.error.fields)).toEqual([fieldPath]);
  },
);

test.each([
  ['must not contain duplicates', [debut.id, debut.id]],
  ['must have at most 100 items', createIds(101)],
])("a ranking's albumIds %s", async (message, albumIds) => {
  const { body } = await member.post(
    '/rankings',
    buildRankingInput([], { albumIds }),
  );

  expect(body.error.fields).toEqual({ albumIds: message });
});

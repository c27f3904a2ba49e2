import { randomUUID } from 'node:crypto';

import { createAlbum } from './albumFactory';

/** Creates an album for each of `titles`, in order, all by one artist. */
export const createDiscography = async (
  api,
  titles,
  artistName = `Artist ${randomUUID()}`,
) => {
  const albums = [];
  for (const title of titles) {
    albums.push(await createAlbum(api, { title, artistName }));
  }
  return albums;
};

const getIds = albums => albums.map(album => album.id);

/** `albumsByLabel` maps each tier's label to its albums, which share one artist. */
export const buildTierListInput = (albumsByLabel, fields = {}) => ({
  id: randomUUID(),
  artistId: Object.values(albumsByLabel).flat()[0]?.artistId,
  title: 'Test tier list',
  state: 'published',
  tiers: Object.entries(albumsByLabel).map(([label, albums]) => ({
    label,
    albumIds: getIds(albums),
  })),
  ...fields,
});

export const buildRankingInput = (albums, fields = {}) => ({
  id: randomUUID(),
  title: 'Test ranking',
  state: 'published',
  albumIds: getIds(albums),
  ...fields,
});

const postList = async (member, path, input) => {
  const { status, body } = await member.post(path, input);
  if (status !== 200) {
    throw new Error(`POST ${path} returned ${status}: ${JSON.stringify(body)}`);
  }
  return body;
};

/** Saves a tier list, published unless `fields.state` says otherwise, and returns it. */
export const postTierList = (member, albumsByLabel, fields = {}) =>
  postList(member, '/tierlists', buildTierListInput(albumsByLabel, fields));

/** Saves a ranking, published unless `fields.state` says otherwise, and returns it. */
export const postRanking = (member, albums, fields = {}) =>
  postList(member, '/rankings', buildRankingInput(albums, fields));

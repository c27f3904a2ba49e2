import { describe, expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const member = await createMember(api);

const addAlbum = (artistName, title, releaseDate, genre) =>
  createAlbum(api, { artistName, title, releaseDate, genre });
const blue = await addAlbum('Joni Mitchell', 'Blue', '1971-06-22', 'folk');
const post = await addAlbum('Björk', 'Post', '1995', 'electronic');
const vespertine = await addAlbum('Björk', 'Vespertine', '2001', 'electronic');
const untagged = await addAlbum('Unknown Artist', 'Untitled', null, null);

await postLog(member, blue, { listenedOn: '2025-12-31', stars: 2 });
await postLog(member, blue, {
  listenedOn: '2026-01-01',
  stars: 5,
  isRelisten: true,
});
await postLog(member, blue, {
  listenedOn: '2026-03-31',
  stars: 4,
  isRelisten: true,
});
await postLog(member, post, { listenedOn: '2026-03-01', stars: 3 });
await postLog(member, untagged, { listenedOn: '2026-06-01' });
await member.put(`/ratings/${vespertine.id}`, { stars: 5 });
await postLog(await createMember(api), post, { stars: 1 });

describe('a year', async () => {
  const { body: stats } = await member.get('/diary/stats?year=2026');

  test('totals its own logs', () => {
    expect(stats.totals).toEqual({
      listenCount: 4,
      albumCount: 3,
      starSum: 12,
      starredCount: 3,
    });
  });

  test('counts listens in all twelve months', () => {
    expect(stats.listensByMonth).toEqual([1, 0, 2, 0, 0, 1, 0, 0, 0, 0, 0, 0]);
  });

  test('counts first listens and relistens', () => {
    expect(stats).toMatchObject({ firstListenCount: 2, relistenCount: 2 });
  });

  test('has a histogram of starred logs', () => {
    expect(stats.histogram).toEqual([0, 0, 1, 1, 1]);
  });

  test('ranks artists by listens', () => {
    expect(stats.topArtists).toMatchObject([
      { artistId: blue.artistId, name: 'Joni Mitchell', listenCount: 2 },
      { name: 'Björk', listenCount: 1 },
      { name: 'Unknown Artist', listenCount: 1 },
    ]);
  });

  test('omits an unknown genre and an unknown decade', () => {
    expect(stats.topGenres.map(({ genre }) => genre)).toEqual([
      'folk',
      'electronic',
    ]);
    expect(stats.decades.map(({ decade }) => decade)).toEqual([1970, 1990]);
  });

  test('lists a highest-rated album once, with its best stars', () => {
    expect(stats.highestRated).toEqual([
      { album: blue, stars: 5 },
      { album: post, stars: 3 },
    ]);
  });
});

describe('all time', async () => {
  const { body: stats } = await member.get('/diary/stats');

  test('counts listens by year', () => {
    expect(stats.listensByYear).toEqual([
      { year: 2025, listenCount: 1 },
      { year: 2026, listenCount: 4 },
    ]);
  });

  test('has a histogram of current ratings, direct ones included', () => {
    expect(stats.histogram).toEqual([0, 0, 1, 1, 1]);
  });

  test('ranks artists by albums logged or rated', () => {
    expect(stats.topArtists[0]).toMatchObject({
      name: 'Björk',
      albumCount: 2,
      listenCount: 1,
    });
  });

  test('ranks albums by their current rating', () => {
    expect(stats.highestRated).toEqual([
      { album: vespertine, stars: 5 },
      { album: blue, stars: 4 },
      { album: post, stars: 3 },
    ]);
  });
});

test('a year without logs has zeros and empty lists', async () => {
  const { body } = await member.get('/diary/stats?year=2001');

  expect(body).toMatchObject({
    totals: { listenCount: 0, albumCount: 0, starSum: 0, starredCount: 0 },
    histogram: [0, 0, 0, 0, 0],
    topArtists: [],
    highestRated: [],
  });
});

test('a compilation credit is not a top artist', async () => {
  const listener = await createMember(api);
  await postLog(
    listener,
    await createAlbum(api, { artistName: 'Various Artists' }),
  );
  await postLog(listener, blue);

  const { body } = await listener.get('/diary/stats');

  expect(body.topArtists).toMatchObject([{ name: 'Joni Mitchell' }]);
});

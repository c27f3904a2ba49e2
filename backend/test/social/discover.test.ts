import { GENRES } from '@fullspin/contract/genres';
import { expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember, postLog } from '../support/factories';
import { fetchAllItems } from '../support/fetchAllItems';
import { createMembers, postFollow, putRating } from '../support/socialFactory';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const strangers = await createMembers(api, 3);
// Each test takes a genre of its own, which isolates its albums.
const unusedGenres = [...GENRES];

const createScenario = async friendCount => {
  const genre = unusedGenres.pop();
  const viewer = await createMember(api, { favouriteGenres: [genre] });
  const friends = await createMembers(api, friendCount);
  await Promise.all(friends.map(friend => postFollow(viewer, friend)));

  const addAlbum = async ({
    friendStars = [],
    strangerStars = [],
    ...fields
  } = {}) => {
    const album = await createAlbum(api, { genre, ...fields });
    await Promise.all([
      ...friendStars.map((stars, index) =>
        putRating(friends[index], album, stars),
      ),
      ...strangerStars.map((stars, index) =>
        putRating(strangers[index], album, stars),
      ),
    ]);
    return album;
  };
  const getItems = async () => (await viewer.get('/discover')).body.items;
  const getAlbums = async () => (await getItems()).map(({ album }) => album);
  return { genre, viewer, friends, addAlbum, getItems, getAlbums };
};

test("with no follows, the order is the rating count and then the catalogue's popularity", async () => {
  const { addAlbum, getAlbums } = await createScenario(0);
  const obscure = await addAlbum({ popularity: 1 });
  const famous = await addAlbum({ popularity: 900 });
  const ratedOnce = await addAlbum({ strangerStars: [5] });
  const ratedTwice = await addAlbum({ strangerStars: [3, 3] });

  expect(await getAlbums()).toEqual([ratedTwice, ratedOnce, famous, obscure]);
});

test('the score is twice the friend ratings of 4 or more, plus the average', async () => {
  const { addAlbum, genre, getItems } = await createScenario(2);
  const scores3 = await addAlbum({ friendStars: [3, 3] });
  const scores4 = await addAlbum({ friendStars: [4], strangerStars: [1, 1] });
  const scores5 = await addAlbum({ strangerStars: [5] });
  const scores7 = await addAlbum({ friendStars: [5] });
  const scores8 = await addAlbum({ friendStars: [4, 4] });

  expect(await getItems()).toEqual([
    { album: scores8, reason: { genre, friendRatingCount: 2 } },
    { album: scores7, reason: { genre, friendRatingCount: 1 } },
    { album: scores5, reason: { genre, friendRatingCount: 0 } },
    { album: scores4, reason: { genre, friendRatingCount: 1 } },
    { album: scores3, reason: { genre, friendRatingCount: 0 } },
  ]);
});

test('the best score leads a list of 30, even if 30 albums have more friend ratings', async () => {
  const { addAlbum, getAlbums } = await createScenario(2);
  for (let index = 0; index < 30; index++) {
    await addAlbum({ friendStars: [4, 4], strangerStars: [1, 1] });
  }
  const bestAlbum = await addAlbum({ friendStars: [5] });

  const albums = await getAlbums();

  expect(albums).toHaveLength(30);
  expect(albums[0]).toEqual(bestAlbum);
});

test('albums of another or an unknown genre are not recommended', async () => {
  const { addAlbum, getAlbums } = await createScenario(1);
  await addAlbum({ friendStars: [5], genre: unusedGenres.pop() });
  await addAlbum({ friendStars: [5], genre: null });

  expect(await getAlbums()).toEqual([]);
});

test('an album that another member added is not recommended', async () => {
  const { genre, friends, getAlbums } = await createScenario(1);
  const { body: album } = await friends[0].post('/catalogue/albums', {
    artistName: 'Local Band',
    title: 'Demo',
    genre,
  });
  await putRating(friends[0], album, 5);

  expect(await getAlbums()).toEqual([]);
});

test.each([
  ['logged', postLog],
  ['rated', (viewer, album) => putRating(viewer, album, 2)],
  ['saved', (viewer, album) => viewer.put(`/listen-later/${album.id}`, {})],
  ['dismissed', (viewer, album) => viewer.put(`/dismissals/${album.id}`)],
])('an album that the viewer %s is excluded', async (_action, excludeAlbum) => {
  const { addAlbum, getAlbums, viewer } = await createScenario(1);
  const excludedAlbum = await addAlbum({ friendStars: [5], popularity: 900 });
  const remainingAlbum = await addAlbum();

  await excludeAlbum(viewer, excludedAlbum);

  expect(await getAlbums()).toEqual([remainingAlbum]);
});

test('limit and cursor page the recommendations', async () => {
  const { viewer, addAlbum, getItems } = await createScenario(0);
  await Promise.all(Array.from({ length: 5 }, () => addAlbum()));

  expect((await viewer.get('/discover?limit=2')).body.items).toHaveLength(2);
  expect(await fetchAllItems(viewer, '/discover?limit=2')).toEqual(
    await getItems(),
  );
});

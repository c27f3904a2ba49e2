import {
  projectArtistStars,
  projectRatedAlbums,
} from '../../src/redux/outbox/ratingProjections';

const NO_FILTER = { sort: 'lastRated', stars: null, genre: null, decade: null };

const buildRating = (id, artistName, releaseDate, stars, day) => ({
  album: { id, artistId: artistName, artistName, releaseDate, genre: 'rock' },
  stars,
  givenAt: `2026-01-0${day}T00:00:00.000Z`,
});
const buildWrite = ({ album, stars, givenAt }) => ({
  status: 'pending',
  operation: {
    type: 'setRating',
    ratingChange: { album, rating: stars && { stars, givenAt } },
  },
});

const can = buildRating('9', 'Can', '1971', 3, 1);
const cannedHeat = buildRating('10', 'Canned Heat', null, 5, 2);
const beatles = buildRating('11', 'The Beatles', '1966-08', 3, 3);

test.each([
  ['lastRated', [beatles, cannedHeat, can]],
  ['firstRated', [can, cannedHeat, beatles]],
  ['mostStars', [cannedHeat, beatles, can]],
  ['fewestStars', [can, beatles, cannedHeat]],
  ['newestRelease', [can, beatles, cannedHeat]],
  ['oldestRelease', [beatles, can, cannedHeat]],
  ['artist', [beatles, can, cannedHeat]],
])('pending ratings are ordered by %s', (sort, expected) => {
  const writes = [cannedHeat, beatles, can].map(buildWrite);

  expect(projectRatedAlbums([], writes, { ...NO_FILTER, sort }, false)).toEqual(
    expected,
  );
});

test('a rating that no longer matches the filter leaves the list', () => {
  const writes = [buildWrite({ ...can, stars: 4 })];

  expect(
    projectRatedAlbums(
      [beatles, can],
      writes,
      { ...NO_FILTER, stars: 3 },
      false,
    ),
  ).toEqual([beatles]);
});

test('a removed rating leaves the list', () => {
  const writes = [buildWrite({ ...can, stars: null })];

  expect(projectRatedAlbums([beatles, can], writes, NO_FILTER, false)).toEqual([
    beatles,
  ]);
});

test('a rating that sorts after the loaded pages is not appended to them', () => {
  const filter = { ...NO_FILTER, sort: 'firstRated' };

  expect(
    projectRatedAlbums([can], [buildWrite(beatles)], filter, true),
  ).toEqual([can]);
});

test('the last loaded row stays when its stars change', () => {
  const filter = { ...NO_FILTER, sort: 'artist' };
  const changed = { ...can, stars: 1 };

  expect(
    projectRatedAlbums([beatles, can], [buildWrite(changed)], filter, true),
  ).toEqual([beatles, changed]);
});

test("an artist's stars ignore other artists' albums", () => {
  expect(projectArtistStars('Can', {}, [can, beatles].map(buildWrite))).toEqual(
    { 9: 3 },
  );
});

import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { groupBy } from '../../src/core/collections';
import { createTestApi } from '../support/testApi';
import { importCsv, importMusicBrainz, runScript } from './importSupport';
import { searchIds, searchItems } from './searchClient';

const api = await createTestApi();

const buildCredit = (name, artistFields = {}, joinphrase = '') => ({
  name,
  joinphrase,
  artist: { id: randomUUID(), name, ...artistFields },
});

const buildReleaseGroup = (title, fields = {}) => ({
  id: randomUUID(),
  title,
  'artist-credit': [buildCredit('Ensemble')],
  'first-release-date': '1999-05',
  'primary-type': 'Album',
  ...fields,
});

const buildRelease = (releaseGroup, trackCounts, status = 'Official') => ({
  'release-group': releaseGroup,
  status,
  media: trackCounts.map(trackCount => ({ 'track-count': trackCount })),
});

test('the command reads release groups from standard input', async () => {
  const releaseGroup = buildReleaseGroup('Evening Star', {
    'artist-credit': [buildCredit('Fripp', {}, ' & '), buildCredit('Eno')],
    genres: [
      { name: 'art rock', count: 1 },
      { name: 'drone', count: 6 },
    ],
  });

  await runScript(api, 'catalogue:import', ['--format', 'musicbrainz', '-'], {
    input: JSON.stringify(releaseGroup),
  });

  expect(await searchItems(api.guest, 'eno evening')).toMatchObject([
    { artistName: 'Fripp & Eno', releaseDate: '1999-05', genre: 'ambient' },
  ]);
});

test('an empty input is an error', async () => {
  await expect(importMusicBrainz(api, [])).rejects.toThrow('empty');
});

test('each line is loaded or skipped with its reason', async () => {
  const outcomes = await importMusicBrainz(api, [
    buildReleaseGroup('One', { 'primary-type': 'Single' }),
    buildReleaseGroup('Two', { 'secondary-types': ['Audiobook'] }),
    buildReleaseGroup('Three', { 'artist-credit': undefined }),
    buildReleaseGroup('Fo\0ur'),
    '{"title": "Fi',
    'x'.repeat(8_000_001),
    buildReleaseGroup('Six', { 'primary-type': null }),
  ]);

  expect(outcomes).toEqual([
    'type is single',
    'type is audiobook',
    'artist-credit is missing',
    'title contains NUL or a lone surrogate',
    'not valid JSON',
    'longer than 8000000 bytes',
    'added',
  ]);
});

test('an artist and their album are found by an alias', async () => {
  const credit = buildCredit('はっぴいえんど', {
    aliases: [{ name: 'Happy End' }],
  });

  await importMusicBrainz(api, [
    buildReleaseGroup('風街ろまん', {
      'artist-credit': [credit],
      aliases: [{ name: 'Kazemachi Roman' }],
    }),
  ]);

  expect(await searchItems(api.guest, 'happy en', 'artist')).toMatchObject([
    { name: 'はっぴいえんど' },
  ]);
  expect(await searchItems(api.guest, 'happy end kazemachi')).toMatchObject([
    { title: '風街ろまん' },
  ]);
});

test.each([
  ['artist', 'sakamotto ongaku'],
  ['title', 'sakamoto ongakku'],
])('a typo in an alias of the %s is corrected', async (_name, query) => {
  const credit = buildCredit('坂本龍一', { aliases: [{ name: 'Sakamoto' }] });
  await importMusicBrainz(api, [
    buildReleaseGroup('音楽図鑑', {
      'artist-credit': [credit],
      aliases: [{ name: 'Ongaku Zukan' }],
    }),
  ]);

  const [album] = await searchItems(api.guest, query);

  expect(album.title).toBe('音楽図鑑');
});

test("an album that was filed under its artist's namesake moves to its artist", async () => {
  await importCsv(api, ['artist,title', 'Nirvana,Nevermind']);

  await importMusicBrainz(api, [
    buildReleaseGroup('All of Us', {
      'artist-credit': [buildCredit('Nirvana')],
    }),
    buildReleaseGroup('Nevermind', {
      'artist-credit': [buildCredit('Nirvana')],
    }),
  ]);

  const artists = await searchItems(api.guest, 'nirvana', 'artist');
  expect(artists.map(artist => artist.topAlbum.title).sort()).toEqual([
    'All of Us',
    'Nevermind',
  ]);
});

test('an album that MusicBrainz does not list goes to the namesake with the nearest release year', async () => {
  await importCsv(api, [
    'artist,title,release_date',
    'Skid Row,34 Hours,1971',
    'Skid Row,Slave to the Grind,1991',
    'Skid Row,Subhuman Race,1995',
  ]);

  await importMusicBrainz(api, [
    buildReleaseGroup('Skid', {
      'artist-credit': [buildCredit('Skid Row')],
      'first-release-date': '1970',
    }),
    buildReleaseGroup('Slave to the Grind', {
      'artist-credit': [buildCredit('Skid Row')],
      'first-release-date': '1991',
    }),
  ]);

  const albums = await searchItems(api.guest, 'skid row');
  const titlesByArtist = [
    ...groupBy(albums, album => album.artistId).values(),
  ].map(group => group.map(album => album.title).sort());
  expect(titlesByArtist.sort()).toEqual([
    ['34 Hours', 'Skid'],
    ['Slave to the Grind', 'Subhuman Race'],
  ]);
});

test('an unlisted album follows the nearer of two albums that move to different namesakes', async () => {
  await importCsv(api, [
    'artist,title,release_date',
    'Ghost,Lama Rabi Rabi,1996',
    'Ghost,Meliora,2015',
    'Ghost,Prequelle,2018',
  ]);

  await importMusicBrainz(
    api,
    [
      ["When You're Dead", '1970'],
      ['Lama Rabi Rabi', '1996'],
      ['Meliora', '2015'],
    ].map(([title, year]) =>
      buildReleaseGroup(title, {
        'artist-credit': [buildCredit('Ghost')],
        'first-release-date': year,
      }),
    ),
  );

  const [{ artistId }] = await searchItems(api.guest, 'meliora');
  expect(await searchItems(api.guest, 'prequelle')).toMatchObject([
    { artistId },
  ]);
});

test('an alias in a later dump is indexed', async () => {
  const credit = buildCredit('Кино');
  const releaseGroup = buildReleaseGroup('Ночь', { 'artist-credit': [credit] });
  await importMusicBrainz(api, [releaseGroup]);

  credit.artist.aliases = [{ name: 'Kino' }];
  await importMusicBrainz(api, [releaseGroup]);

  expect(await searchItems(api.guest, 'kin', 'artist')).toMatchObject([
    { name: 'Кино' },
  ]);
});

test('a title alias in a later dump is indexed', async () => {
  const releaseGroup = buildReleaseGroup('Звезда');
  await importMusicBrainz(api, [releaseGroup]);

  releaseGroup.aliases = [{ name: 'Zvezda' }];
  await importMusicBrainz(api, [releaseGroup]);

  expect(await searchItems(api.guest, 'zvezda')).toMatchObject([
    { title: 'Звезда' },
  ]);
});

test("another source's unchanged album is found by its artist's alias and its title", async () => {
  await importCsv(api, ['artist,title,release_date', 'Аквариум,Табу,1999-05']);
  const credit = buildCredit('Аквариум', { aliases: [{ name: 'Aquarium' }] });

  await importMusicBrainz(api, [
    buildReleaseGroup('Табу', { 'artist-credit': [credit] }),
  ]);

  expect(await searchItems(api.guest, 'aquarium табу')).toMatchObject([
    { title: 'Табу' },
  ]);
});

test("an alias word that only MusicBrainz's spelling of the credit has is indexed", async () => {
  await importCsv(api, ['artist,title,release_date', 'Le Tigre,Sweep,1999-05']);
  const credit = buildCredit('Le-Tigre', { aliases: [{ name: 'Letigre' }] });

  await importMusicBrainz(api, [
    buildReleaseGroup('Sweep', { 'artist-credit': [credit] }),
  ]);

  expect(await searchItems(api.guest, 'leti')).toMatchObject([
    { title: 'Sweep' },
  ]);
});

test('an artist is found by each name under which an album credits them', async () => {
  const { artist } = buildCredit('Will Oldham');
  for (const name of ['Palace Brothers', 'Bonnie Billy']) {
    await importMusicBrainz(api, [
      buildReleaseGroup('Songs', { 'artist-credit': [{ name, artist }] }),
    ]);
  }

  for (const query of ['palace brot', 'bonnie bil']) {
    expect(await searchItems(api.guest, query, 'artist')).toMatchObject([
      { name: 'Will Oldham' },
    ]);
  }
});

test('the track count is that of the shortest official release', async () => {
  const releaseGroup = buildReleaseGroup('Counted');

  await importMusicBrainz(api, [
    releaseGroup,
    buildRelease(releaseGroup, [10, 14]),
    buildRelease(releaseGroup, [5, 5]),
    buildRelease(releaseGroup, [3], 'Promotion'),
  ]);

  const [albumId] = await searchIds(api.guest, 'counted');
  const { body } = await api.guest.get(`/catalogue/albums/${albumId}`);
  expect(body.trackCount).toBe(10);
});

import { expect, test } from 'vitest';

import { readCsvRecords } from '../../src/services/catalogueImport/csvRecords';
import { importBatches } from '../../src/services/catalogueImport/importPipeline';
import { buildSourceBatches } from '../../src/services/catalogueImport/sourceBatches';
import { createAlbum } from '../support/albumFactory';
import { createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';
import { importCsv, runScript } from './importSupport';
import { searchIds, searchItems } from './searchClient';

const api = await createTestApi();
const member = await createMember(api);

const findDetails = async query => {
  const [albumId] = await searchIds(api.guest, query);
  return (await api.guest.get(`/catalogue/albums/${albumId}`)).body;
};

test('the command loads a relative path, and reports counts and bad rows', async () => {
  const csv = [
    'Title,ARTIST,release_date,type',
    'Homogenic,Björk,1997,Album',
    'Jóga,Björk,1997,Single',
    'Nameless,,1997,',
    'Post,Björk,1995-02-30,',
    'Vespertine,Björk,2001,',
  ].join('\n');

  const result = await runScript(api, 'catalogue:import', ['list.csv'], {
    files: { 'list.csv': csv },
  });

  expect(result.exitCode).toBe(0);
  expect(result.stdout).toBe(
    'list.csv: 2 added, 0 updated, 0 unchanged, 3 skipped\n',
  );
  expect(result.stderr).toContain('line 4: artist is empty');
  expect(result.stderr).toContain('line 5: release date "1995-02-30"');
  expect(await searchIds(api.guest, 'bjork')).toHaveLength(2);
});

test('the command fails if standard input has no header', async () => {
  const result = await runScript(api, 'catalogue:import', ['-'], {
    input: 'a,b\n1,2',
  });

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toContain('columns artist and title');
});

test('the command fails if its file cannot be read', async () => {
  const result = await runScript(api, 'catalogue:import', ['.']);

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toContain('EISDIR');
});

test('a repeated import changes nothing, even with duplicate rows', async () => {
  const lines = [
    'artist,title,genres',
    'Can,Tago Mago,Rock',
    'CAN,Tago-Mago,Jazz',
  ];
  await importCsv(api, lines);

  expect(await importCsv(api, lines)).toEqual(['unchanged', 'unchanged']);
});

test('repeating an interrupted import makes its albums searchable', async () => {
  const lines = ['artist,title', 'Low,Secret Name'];
  const sourceRows = readCsvRecords([Buffer.from(lines.join('\n'))], {
    source: 'albums.csv',
    onWarning: () => {},
  });
  await expect(
    importBatches(api.db, buildSourceBatches(sourceRows), {
      onSkippedRow: () => {},
      onImportedRows: () => Promise.reject(new Error('Interrupted')),
    }),
  ).rejects.toThrow('Interrupted');

  expect(await importCsv(api, lines)).toEqual(['unchanged']);
  expect(await searchIds(api.guest, 'secr')).toHaveLength(1);
});

test('concurrent imports of several batches add each album once', async () => {
  const rows = Array.from(
    { length: 2500 },
    (_value, index) => `Combo ${index % 70},Take ${index}`,
  );
  const lines = ['artist,title', ...rows];

  const outcomes = await Promise.all([
    importCsv(api, lines),
    importCsv(api, lines),
  ]);

  expect(outcomes.flat().filter(outcome => outcome === 'added')).toHaveLength(
    2500,
  );
});

test('rows far apart in a batch both fill gaps of one album', async () => {
  await importCsv(api, ['artist,title', 'Harmonia,Deluxe']);
  const otherRows = Array.from(
    { length: 800 },
    (_value, index) => `Ensemble,Study ${index},,`,
  );

  await importCsv(
    api,
    [
      'artist,title,genres,track_count',
      'Harmonia,Deluxe,Electronic,',
      ...otherRows,
      'Harmonia,Deluxe,,6',
    ],
    'other.csv',
  );

  expect(await findDetails('harmonia deluxe')).toMatchObject({
    genre: 'electronic',
    trackCount: 6,
  });
});

test('each album of a large batch is stored with its own id and artist', async () => {
  const rows = Array.from(
    { length: 900 },
    (_value, index) => `${index},Soloist ${index},Recital ${index}`,
  );

  await importCsv(api, ['id,artist,title', ...rows], 'recitals.csv');

  const storedRows = await api.db
    .selectFrom('album_external_ids as link')
    .innerJoin('albums', 'albums.id', 'link.album_id')
    .innerJoin('artists', 'artists.id', 'albums.artist_id')
    .select(['link.external_id', 'artists.name', 'albums.title'])
    .where('link.source', '=', 'recitals.csv')
    .orderBy('albums.id')
    .execute();
  expect(storedRows.map(row => Object.values(row).join())).toEqual(rows);
});

test('the database rejects the deletion of an artist', async () => {
  await importCsv(api, ['artist,title', 'Ashra,Blackouts']);

  await expect(
    api.db.deleteFrom('artists').where('name', '=', 'Ashra').execute(),
  ).rejects.toThrow('Rows of artists cannot be deleted');
});

test("the database rejects a second album with a source's id", async () => {
  await importCsv(api, ['id,artist,title', 'a1,Harmonia,Deluxe']);

  await expect(
    api.db
      .insertInto('album_external_ids')
      .values({ source: 'albums.csv', external_id: 'a1', album_id: '0' })
      .execute(),
  ).rejects.toThrow('album_external_ids_are_unique');
});

test('concurrent imports and a member add a shared artist once', async () => {
  await Promise.all([
    importCsv(api, ['artist,title', 'Stereolab,Peng!']),
    importCsv(api, ['artist,title', 'Stereolab,Sound-Dust'], 'other.csv'),
    member.post('/catalogue/albums', {
      artistName: 'Stereolab',
      title: 'Demos',
    }),
  ]);

  expect(await searchIds(member, 'stereolab', 'artist')).toHaveLength(1);
});

test('a second source fills gaps and overwrites nothing', async () => {
  const header = 'artist,title,release_date,genres,track_count';
  await importCsv(api, [header, 'The Band,Stage Fright,1970,Rock,']);

  const outcomes = await importCsv(
    api,
    [header, 'Band,STAGE FRIGHT,1970-08-17,Folk,10'],
    'other.csv',
  );

  expect(outcomes).toEqual(['updated']);
  expect(await findDetails('stage fright')).toMatchObject({
    title: 'Stage Fright',
    releaseDate: '1970-08-17',
    genre: 'rock',
    trackCount: 10,
  });
});

test('a source corrects its own album without changing the album id', async () => {
  await importCsv(api, ['id,artist,title', '7,Slint,Spyderlandd']);
  const [albumId] = await searchIds(api.guest, 'slint');

  await importCsv(api, ['id,artist,title', '7,Slint,Spiderland']);

  expect(await searchItems(api.guest, 'spiderl')).toMatchObject([
    { id: albumId, title: 'Spiderland' },
  ]);
});

test('an id that is saved with a decimal point is the same id', async () => {
  await importCsv(api, ['id,artist,title', '12,Faust,So Far']);

  expect(
    await importCsv(api, ['id,artist,title', '12.0,Faust,So Far']),
  ).toEqual(['unchanged']);
});

test('a file that stops being UTF-8 is loaded up to that line', async () => {
  const rows = Array.from(
    { length: 1200 },
    (_value, index) => `Quartet,${'Suite '.repeat(40)}${index}`,
  );
  const content = Buffer.from(
    ['artist,title', ...rows, 'Björk,Debut'].join('\n'),
    'latin1',
  );

  const result = await runScript(api, 'catalogue:import', ['list.csv'], {
    files: { 'list.csv': content },
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('list.csv: 1200 added'),
    stderr: expect.stringContaining('Line 1202 is not UTF-8'),
  });
  expect(await searchIds(api.guest, 'quartet 1199')).toHaveLength(1);
});

test('a reused id does not turn an album into another one', async () => {
  await importCsv(api, [
    'id,artist,title,release_date',
    '8,Wire,Pink Flag,1977',
  ]);

  const [outcome] = await importCsv(api, [
    'id,artist,title,release_date',
    '8,Wire,154,1979',
  ]);

  expect(outcome).toContain('id belongs to "Pink Flag"');
});

test('equal ids in two sources are different albums', async () => {
  await importCsv(api, ['id,artist,title', '9,Neu!,Neu! 75']);

  expect(
    await importCsv(api, ['id,artist,title', '9,Neu!,Neu! 2'], 'other.csv'),
  ).toEqual(['added']);
});

test('self-titled albums of different years stay apart, and an undated one is refused', async () => {
  const outcomes = await importCsv(api, [
    'artist,title,release_date',
    'Weezer,Weezer,1994',
    'Weezer,Weezer,2001',
    'Weezer,Weezer,',
  ]);

  expect(outcomes).toEqual([
    'added',
    'added',
    expect.stringContaining('several albums'),
  ]);
});

test.each([
  ['matches an undated album with no namesake', 'Seefeel', [], 'updated'],
  [
    'does not match an undated album with a namesake of another year',
    'Camel',
    ['s1,Camel,Camel,1973'],
    'added',
  ],
])('a dated row %s', async (_name, name, earlierRows, expectedOutcome) => {
  const header = 'id,artist,title,release_date';
  await importCsv(api, [header, ...earlierRows], 'dated.csv');
  await createAlbum(api, { artistName: name, title: name, releaseDate: null });

  const outcomes = await importCsv(
    api,
    [header, `${name},${name},${name},1994`],
    'dated.csv',
  );

  expect(outcomes).toEqual([expectedOutcome]);
});

test('namesake albums and artists with different ids stay apart', async () => {
  await importCsv(api, [
    'id,artist_id,artist,title,release_date',
    '1,1,Kaleidoscope,Kaleidoscope,1969',
    '2,2,Kaleidoscope,Kaleidoscope,1969',
  ]);

  expect(await searchIds(api.guest, 'kaleidoscope')).toHaveLength(2);
  expect(await searchIds(api.guest, 'kaleidoscope', 'artist')).toHaveLength(2);
});

test("a second source's namesake artists each match a stored one", async () => {
  const header = 'artist_id,artist,title';
  await importCsv(api, [header, '8,Skid Row,34 Hours', '9,Skid Row,Thickskin']);

  await importCsv(
    api,
    [header, '8,Skid Row,Skid', '9,Skid Row,Subhuman Race'],
    'other.csv',
  );

  expect(await searchIds(api.guest, 'skid row', 'artist')).toHaveLength(2);
});

test('an artist first seen in a joint credit takes their own name', async () => {
  await importCsv(api, [
    'artist_id,artist,title',
    '3,Cluster & Eno,Cluster & Eno',
    '3,Cluster,Zuckerzeit',
  ]);

  expect(await searchItems(api.guest, 'cluster', 'artist')).toMatchObject([
    { name: 'Cluster' },
  ]);
});

test('a repeated import adds no artist for a joint credit that took its own name', async () => {
  const lines = ['artist,title', 'Fripp & Eno,Evening Star'];
  await importCsv(api, lines, 'other.csv');
  await importCsv(api, [
    'artist_id,artist,title',
    '5,Fripp & Eno,Evening Star',
    '5,Fripp,Exposure',
  ]);
  const selectArtists = api.db
    .selectFrom('artists')
    .select('name')
    .orderBy('id');
  const expectedArtists = await selectArtists.execute();

  await importCsv(api, lines, 'other.csv');

  expect(await selectArtists.execute()).toEqual(expectedArtists);
});

test('a solo album is not filed under a joint credit that ends with its artist', async () => {
  await importCsv(api, ['artist,title', 'Dolly Parton,Jolene'], 'other.csv');

  await importCsv(api, [
    'artist_id,artist,title',
    '4,Porter Wagoner & Dolly Parton,Once More',
    '4,Dolly Parton,Joshua',
  ]);

  const { artistId } = await findDetails('jolene');
  expect(await findDetails('joshua')).toMatchObject({ artistId });
});

test.each([
  ['the same year', 'Duster', 1998],
  ['no year', 'Bedhead', null],
])(
  'an import adopts a member-added album with %s',
  async (_name, artistName, year) => {
    const { body: album } = await member.post('/catalogue/albums', {
      artistName: artistName.toLowerCase(),
      title: 'demos',
      year,
    });
    await postLog(member, album, { stars: 4 });

    await importCsv(api, [
      'artist,title,release_date',
      `${artistName},Demos,1998`,
    ]);

    expect(await findDetails(`${artistName} dem`)).toMatchObject({
      id: album.id,
      title: 'Demos',
      ratingSum: 4,
    });
    expect(
      await searchItems(api.guest, artistName.slice(0, 4), 'artist'),
    ).toMatchObject([{ id: album.artistId, name: artistName }]);
  },
);

test('an undated member-added album is not adopted by one of several namesakes', async () => {
  await member.post('/catalogue/albums', { artistName: 'Seal', title: 'Seal' });

  expect(
    await importCsv(api, [
      'artist,title,release_date',
      'Seal,Seal,1991',
      'Seal,Seal,1994',
    ]),
  ).toEqual(['added', 'added']);
});

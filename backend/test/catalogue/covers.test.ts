import { once } from 'node:events';
import { createServer } from 'node:http';

import { getStoryCoverUrl } from '@fullspin/contract/media';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { createTemplateLocator } from '../../src/services/covers/coverLocators';
import { createMember } from '../support/factories';
import { createTestApi } from '../support/testApi';
import { importCsv, runScript } from './importSupport';
import { searchItems } from './searchClient';

const api = await createTestApi();
const image = await sharp({
  create: { width: 60, height: 50, channels: 3, background: 'teal' },
})
  .png()
  .toBuffer();

const requestedPaths = [];
const imageServer = createServer((request, response) => {
  requestedPaths.push(request.url);
  response.writeHead(request.url.includes('missing') ? 404 : 200).end(image);
}).listen(0, '127.0.0.1');
await once(imageServer, 'listening');
afterAll(() => imageServer.close());
const imageServerUrl = `http://127.0.0.1:${imageServer.address().port}`;

const findCoverUrl = async query =>
  (await searchItems(api.guest, query))[0].coverUrl;

const getImageWidth = async url =>
  (await sharp((await api.guest.get(url)).body).metadata()).width;

test('the cover column gives a cover in both sizes', async () => {
  await runScript(api, 'catalogue:import', ['list.csv'], {
    files: {
      'list.csv': 'artist,title,cover\nFaust,So Far,a.png',
      'a.png': image,
    },
  });

  const coverUrl = await findCoverUrl('faust so far');
  expect(await getImageWidth(coverUrl)).toBe(480);
  expect(await getImageWidth(getStoryCoverUrl(coverUrl))).toBe(1080);
});

test('a failed cover is reported, and its album loads without one', async () => {
  const csv = `artist,title,cover\nGong,You,${imageServerUrl}/missing\nGong,Shamal,list.csv`;

  const { stdout, stderr } = await runScript(
    api,
    'catalogue:import',
    ['list.csv'],
    { files: { 'list.csv': csv } },
  );

  expect(stdout).toContain('2 covers failed');
  expect(stderr).toContain('HTTP status 404');
  expect(stderr).toMatch(/GIF image \(.*unsupported image format/);
  expect(await searchItems(api.guest, 'gong')).toMatchObject([
    { coverUrl: null },
    { coverUrl: null },
  ]);
});

test('the cover column is requested for the least popular album last', async () => {
  const rows = [1, 2, 3, 4, 5].map(
    popularity =>
      `Neu!,Part ${popularity},${popularity},${imageServerUrl}/${popularity}`,
  );

  await runScript(api, 'catalogue:import', ['list.csv'], {
    files: {
      'list.csv': ['artist,title,popularity,cover', ...rows].join('\n'),
    },
  });

  expect(requestedPaths.at(-1)).toBe('/1');
});

test('a rating moves an album forward in the order of the cover column', async () => {
  const lines = [
    'artist,title,popularity,cover',
    ...[1, 2, 3, 4, 5].map(
      popularity =>
        `Harmonia,Take ${popularity},${popularity},${imageServerUrl}/${popularity}`,
    ),
  ];
  await importCsv(api, lines);
  const [album] = await searchItems(api.guest, 'harmonia take 1');
  const member = await createMember(api);
  await member.put(`/ratings/${album.id}`, { stars: 5 });

  await runScript(api, 'catalogue:import', ['list.csv'], {
    files: { 'list.csv': lines.join('\n') },
  });

  expect(requestedPaths.at(-1)).toBe('/2');
});

test('each file stores one cover for each of its albums', async () => {
  const { stdout } = await runScript(
    api,
    'catalogue:import',
    ['a.csv', 'b.csv'],
    {
      files: {
        'a.csv':
          'artist,title,cover\nCluster,Zuckerzeit,a.png\nCluster,Zuckerzeit,a.png',
        'b.csv': 'artist,title,cover\nCluster,Sowiesoso,a.png',
        'a.png': image,
      },
    },
  );

  expect(stdout.match(/\d+ covers stored/g)).toEqual([
    '1 covers stored',
    '1 covers stored',
  ]);
});

test('a cover location with NUL fails only that cover', async () => {
  const { stdout } = await runScript(api, 'catalogue:import', ['list.csv'], {
    files: {
      'list.csv':
        'artist,title,cover\nEgg,Egg,a\0.png\nEgg,The Polite Force,a.png',
      'a.png': image,
    },
  });

  expect(stdout).toContain('1 covers failed, 1 covers stored');
});

test('a URL template is requested for the most popular album first', async () => {
  await importCsv(api, [
    'artist,title,popularity',
    'AC/DC,Powerage,5',
    'AC/DC,Who Made Who?,9',
  ]);
  requestedPaths.length = 0;

  await runScript(api, 'catalogue:covers', [
    '--limit',
    '1',
    `${imageServerUrl}/{artist}/{title}`,
  ]);

  expect(requestedPaths).toEqual(['/AC%2FDC/Who%20Made%20Who%3F']);
  expect(await findCoverUrl('who made who')).toMatch(/^\/media\/covers\//);
});

test('albums that lack the value of a placeholder are counted', async () => {
  await importCsv(api, ['artist,title', 'Popol Vuh,Aguirre']);

  const { stdout } = await runScript(api, 'catalogue:covers', [
    '--limit',
    '1',
    `${imageServerUrl}/{mbid}`,
  ]);

  expect(stdout).toContain('0 covers failed, 1 albums with no file or URL');
});

test('a directory is matched by id or name, and namesakes need the year', async () => {
  await importCsv(api, [
    'id,artist,title,release_date',
    'x1,Magma,Attahk,1978',
    'x2,Sigur Rós,Von,1997',
    'x3,Seal,Seal,1991',
    'x4,Seal,Seal,1994',
  ]);
  const fileNames = [
    'x1.png',
    'sigur ros - von.PNG',
    'Seal - Seal (1991).png',
    'Seal - Seal.png',
  ];

  const { stdout } = await runScript(api, 'catalogue:covers', ['.'], {
    files: Object.fromEntries(fileNames.map(fileName => [fileName, image])),
  });

  expect(stdout).toContain('3 covers stored');
  expect(await findCoverUrl('seal 1994')).toBeNull();
});

test('a template with an unknown placeholder is refused', () => {
  expect(() => createTemplateLocator(`${imageServerUrl}/{id}/{album}`)).toThrow(
    '{mbid}',
  );
});

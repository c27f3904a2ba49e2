import { expect, test } from 'vitest';

import { readCsvTable } from '../../src/core/csvTable';

const isHeader = names => names.includes('artist') && names.includes('title');

const readRows = async chunks => {
  const table = await readCsvTable(chunks, isHeader);
  const rows = [];
  for await (const row of table.rows) {
    rows.push(row);
  }
  return rows;
};
const readText = text => readRows([Buffer.from(text)]);

test.each([
  ['semicolons', 'artist;title\nBjörk;Post'],
  ['tabs', 'artist\tnote\ttitle\n"Björk"\t\tPost\n'],
  ['a byte-order mark and CRLF', '\ufeffartist,title\r\nBjörk,Post\r\n'],
  ['CR line ends', 'artist,title\rBjörk,Post\r'],
  ['title rows', 'My albums, by artist\n;\nARTIST;Title\nBjörk;Post'],
  ['empty rows', 'artist,title\n\n,\nBjörk,Post\n , \n'],
  ['padded cells', ' artist , title\n  "Björk" , Post '],
  ['trailing delimiters', 'artist,title\nBjörk,Post,,'],
])('a file with %s gives the clean cells', async (_name, text) => {
  const rows = await readText(text);

  expect(rows.map(row => row.cells)).toEqual([
    { artist: 'Björk', title: 'Post' },
  ]);
});

test('chunk boundaries do not change the rows', async () => {
  const bytes = Buffer.from(
    'artist,title\r\n坂本龍一,"a\r\nb"\r\nBjörk,Post\r\n',
  );

  const rows = await readRows(Array.from(bytes, byte => Buffer.of(byte)));

  expect(rows).toEqual([
    { lineNumber: 2, cells: { artist: '坂本龍一', title: 'a\nb' } },
    { lineNumber: 4, cells: { artist: 'Björk', title: 'Post' } },
  ]);
});

test('quotes inside unquoted cells are text', async () => {
  const rows = await readText(
    'artist,title\nA,12" Mixes\nB,7" Singles\nC,"Heroes" Live',
  );

  expect(rows.map(row => row.cells.title)).toEqual([
    '12" Mixes',
    '7" Singles',
    '"Heroes" Live',
  ]);
});

test('an unclosed quote affects only its own row', async () => {
  const rows = await readText('artist,title\nA,"One\nB,"Two, Too"\nC,Three');

  expect(rows.map(row => row.error ?? row.cells.title)).toEqual([
    'unclosed_quote',
    'Two, Too',
    'Three',
  ]);
});

test('a row with more cells than the header is an error', async () => {
  expect(await readText('artist,title\nTyler, The Creator,Igor')).toMatchObject(
    [{ lineNumber: 2, error: 'extra_cells' }],
  );
});

test.each(['latin1', 'utf16le'])('a %s file is refused', async encoding => {
  const bytes = Buffer.from('artist,title\nBjörk,Post', encoding);

  await expect(readRows([bytes])).rejects.toThrow('not UTF-8');
});

test('a file without the header gives no table', async () => {
  expect(await readCsvTable([Buffer.from('a,b\n1,2')], isHeader)).toBeNull();
});

test('an overlong line inside a quoted cell is refused', async () => {
  const text = `artist,title\nLow,"start\n${'x'.repeat(8_000_001)}\nend"`;

  await expect(readText(text)).rejects.toThrow('Line 3 exceeds');
});

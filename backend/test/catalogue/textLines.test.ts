import { expect, test } from 'vitest';

import { readTextLines } from '../../src/core/textLines';

const FILE = Buffer.from('\uFEFFÁgætis\r\nろまん\n\rlast\r\n');

const readTexts = async chunks => {
  const texts = [];
  for await (const { text } of readTextLines(chunks)) {
    texts.push(text);
  }
  return texts;
};

test('the lines are the same wherever a chunk ends', async () => {
  for (let offset = 0; offset <= FILE.length; offset += 1) {
    const chunks = [FILE.subarray(0, offset), FILE.subarray(offset)];

    expect(await readTexts(chunks)).toEqual(['Ágætis', 'ろまん', '', 'last']);
  }
});

test('a file that ends inside a character is refused', async () => {
  const chunks = [Buffer.from('ろ').subarray(0, 2)];

  await expect(readTexts(chunks)).rejects.toThrow('not UTF-8');
});

import { createHash } from 'node:crypto';

import sharp from 'sharp';

const SIZE = 640;

const PALETTES = [
  ['#10002b', '#5a189a', '#f72585', '#ff9e00', '#ffe8d6'],
  ['#03071e', '#023e8a', '#0096c7', '#90e0ef', '#f1faee'],
  ['#1b1b1e', '#6a040f', '#dc2f02', '#f48c06', '#ffe6a7'],
  ['#081c15', '#1b4332', '#52b788', '#d8f3dc', '#f4d35e'],
  ['#264653', '#2a9d8f', '#e9c46a', '#f4a261', '#e76f51'],
  ['#22223b', '#4a4e69', '#b5838d', '#ffb4a2', '#f2e9e4'],
  ['#0b132b', '#3a506b', '#5bc0be', '#fdfcdc', '#f07167'],
  ['#2b2d42', '#8d99ae', '#edf2f4', '#ef233c', '#780000'],
].map(colors => colors.map(color => Buffer.from(color.slice(1), 'hex')));

/** Maps a point of the unit square to a palette position from 0 to 1. `seed` is from 0 to 1. */
type Pattern = (x: number, y: number, seed: number) => number;

const getDistance = (x: number, y: number): number => Math.sqrt(x * x + y * y);

const drawSunset: Pattern = (x, y, seed) => {
  const horizon = 0.6 + 0.12 * seed;
  if (y > horizon) {
    return (1 - y) * (0.7 + 0.25 * Math.sin(12 / (y - horizon + 0.2)));
  }
  const isSun = getDistance(x - 0.35 - 0.3 * seed, y - 0.48) < 0.24;
  return isSun ? 1.15 - 0.6 * y : 0.8 * y;
};

const drawRings: Pattern = (x, y, seed) =>
  1 - Math.floor(getDistance(x - seed, y - 0.7) * 9) / 9;

const drawDunes: Pattern = (x, y, seed) =>
  1 - Math.floor((y + 0.08 * Math.sin(5 * x + 6 * y + 20 * seed)) * 8) / 8;

const drawEclipse: Pattern = (x, y, seed) => {
  const rimDistance = getDistance(x - 0.5, y - 0.5) - 0.2 - 0.1 * seed;
  return rimDistance < 0 ? 0 : Math.exp(-rimDistance * (3 + 9 * x * y));
};

const drawTiles: Pattern = (x, y, seed) => {
  const tileIndex = Math.floor(x * 3) + 3 * Math.floor(y * 3);
  const variant = Math.floor((tileIndex + 3) ** 2 * (7.3 + 40 * seed));
  const isInsideArc =
    getDistance(
      ((x * 3) % 1) - (variant % 2),
      ((y * 3) % 1) - (Math.floor(variant / 2) % 2),
    ) < 1;
  return ((variant + (isInsideArc ? 2 : 0)) % 5) / 4;
};

const drawColumns: Pattern = (x, y, seed) =>
  0.5 + 0.5 * Math.sin(3.5 * y + Math.floor(x * 8) * (0.4 + 0.5 * seed));

const PATTERNS = [
  drawSunset,
  drawRings,
  drawDunes,
  drawEclipse,
  drawTiles,
  drawColumns,
];

/** Writes an abstract JPEG, determined by `name`, to `filePath`. */
export const writeArtwork = async (
  name: string,
  filePath: string,
): Promise<void> => {
  const hash = createHash('sha256').update(name).digest();
  const palette = PALETTES[hash.readUInt8(0) % PALETTES.length]!;
  const drawPattern = PATTERNS[hash.readUInt8(1) % PATTERNS.length]!;
  const seed = hash.readUInt8(2) / 255;
  const lastIndex = palette.length - 1;

  const pixels = Buffer.alloc(SIZE * SIZE * 3);
  for (let index = 0; index < SIZE * SIZE; index += 1) {
    const value = drawPattern(
      (index % SIZE) / SIZE,
      Math.floor(index / SIZE) / SIZE,
      seed,
    );
    const position = Math.min(Math.max(value, 0), 1) * lastIndex;
    const lowerColor = palette[Math.floor(position)]!;
    const upperColor = palette[Math.ceil(position)]!;
    const fraction = position - Math.floor(position);
    for (let channel = 0; channel < 3; channel += 1) {
      pixels[index * 3 + channel] =
        lowerColor[channel]! * (1 - fraction) + upperColor[channel]! * fraction;
    }
  }
  await sharp(pixels, { raw: { width: SIZE, height: SIZE, channels: 3 } })
    .blur(0.7)
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toFile(filePath);
};

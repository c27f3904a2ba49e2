import { createHash } from 'node:crypto';

/** Returns a number in [0, 1) that depends only on `keys`, so every load makes the same data. */
export const hashToFraction = (...keys: (string | number)[]): number =>
  createHash('sha256').update(keys.join('\n')).digest().readUInt32BE() /
  2 ** 32;

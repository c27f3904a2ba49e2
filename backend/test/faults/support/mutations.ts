import fc from 'fast-check';

const SEED = 20_260_615;
const RANDOM_VALUE_COUNT = 3;

/** Most of these pass some field's validation, and so reach the services. */
export const EDGE_VALUES = [
  ...[true, false, [], [null], {}],
  ...[0, -1, 1.5, 5, 100, 1900, 9990, 2 ** 31 - 1, -(2 ** 31), 2 ** 31, 1e308],
  ...['', ' ', '1', '999999999999999999', '9223372036854775808', '__proto__'],
  ...['00000000-0000-0000-0000-000000000000', '../../missing.jpg'],
  ...['0000-01-01', '1900-01-01', '2026-02-30'],
  ...[
    '0001-01-01T00:00:00.000Z',
    '1900-01-01T00:00:00.000Z',
    '9999-12-31T23:59:59.999Z',
  ],
  ...[
    'a\0b',
    'a\uD800',
    '\\u0000',
    '\u200B\u200D',
    '\u0301\u0301',
    'a\r\n\u0085b',
  ],
  ...["''", '\\\\ \\', '%_', "a' | !(b:* <-> &", '{"a",NULL}'],
  // U+FDFA expands to 18 characters under NFKD.
  ...[50, 200, 500].map(length => '\uFDFA'.repeat(length)),
  '😀'.repeat(500),
  '$'.repeat(5000),
];

/** Yields copies of `value` in which one property, at any depth, is replaced. */
export function* generateMutations(value, seed = SEED) {
  if (typeof value !== 'object' || value === null) {
    return;
  }
  for (const [index, key] of Object.keys(value).entries()) {
    const replacements = [
      undefined,
      null,
      ...EDGE_VALUES.filter(
        edgeValue => typeof edgeValue === typeof value[key],
      ),
      ...fc.sample(
        fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary', size: 'medium' })),
        {
          seed: seed + index,
          numRuns: RANDOM_VALUE_COUNT,
        },
      ),
      ...generateMutations(value[key], seed + index + 1),
    ];
    for (const replacement of replacements) {
      yield Object.assign(structuredClone(value), { [key]: replacement });
    }
  }
}

/** Returns `count` copies of `bytes`, each with a random range replaced by random bytes. */
export const corruptBytes = (bytes, count) =>
  fc
    .sample(
      fc.tuple(
        fc.nat(bytes.length),
        fc.nat(4),
        fc.uint8Array({ maxLength: 4 }),
      ),
      {
        seed: SEED,
        numRuns: count,
        unbiased: true,
      },
    )
    .map(([start, length, insertedBytes]) =>
      Buffer.concat([
        bytes.subarray(0, start),
        insertedBytes,
        bytes.subarray(start + length),
      ]),
    );

import fc from 'fast-check';

const SEED = 20_260_615;
const RANDOM_VALUE_COUNT = 2;

const INVALID_VALUES = [undefined, null, '', 'a\0b', 'a\uD800'];
const NUMBER_VALUES = [0, -1, 1.5, 5, 100, 1900, 9990, 2 ** 31 - 1, 2 ** 31];
const ID_VALUES = [
  '999999999999999999',
  '9223372036854775808',
  '00000000-0000-0000-0000-000000000000',
];
const DATE_VALUES = [
  '0000-01-01',
  '1900-01-01',
  '2026-02-30',
  '9999-12-31',
].flatMap(date => [date, `${date}T00:00:00.000Z`]);
const TEXT_VALUES = [
  ...[' ', '\\u0000', '\u200B\u200D', '\u0301\u0301', 'a\r\n\u0085b'],
  ...["''", '\\\\ \\', '%_', "a' | !(b:* <-> &", '{"a",NULL}', '__proto__'],
  // U+FDFA expands to 18 characters under NFKD.
  ...[50, 200, 500].map(length => '\uFDFA'.repeat(length)),
  '😀'.repeat(500),
  '$'.repeat(5000),
];

/** Returns extreme values in the format of `value`. Many pass validation, and so reach the services. */
const listEdgeValues = value => {
  if (typeof value === 'number') {
    return NUMBER_VALUES;
  }
  if (typeof value !== 'string') {
    return [!value, [], {}];
  }
  if (/^\d{4}-\d{2}-\d{2}/.test(value)) {
    return DATE_VALUES;
  }
  return /^(\d+|[\da-f-]{36})$/.test(value) ? ID_VALUES : TEXT_VALUES;
};

/** Yields copies of `value` in which one property, at any depth, is replaced. */
export function* generateMutations(value, seed = SEED) {
  if (typeof value !== 'object' || value === null) {
    return;
  }
  for (const [index, key] of Object.keys(value).entries()) {
    const replacements = [
      ...INVALID_VALUES,
      ...listEdgeValues(value[key]),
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

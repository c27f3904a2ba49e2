import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { openChunkedStorage } from '../../src/redux/persistence/chunkedStorage';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const LONG_VALUE = JSON.stringify('音'.repeat(1_200_000));

const storage = createAsyncStorage('test');
const readRows = async () =>
  Object.values(await storage.getMany(await storage.getAllKeys()));

/** Each write opens the storage again, as a new process would. */
const writeValue = async value =>
  (await openChunkedStorage(storage)).writeValues({ key: value });

beforeEach(() => storage.clear());

test('a long value is read back whole', async () => {
  await writeValue(LONG_VALUE);

  const { listKeys, readValues } = await openChunkedStorage(storage);

  expect(await readValues(await listKeys())).toEqual({ key: LONG_VALUE });
});

test("every row fits Android's cursor window", async () => {
  await writeValue(LONG_VALUE);

  const byteLengths = (await readRows()).map(row => Buffer.byteLength(row));

  expect(Math.max(...byteLengths)).toBeLessThan(CURSOR_WINDOW_BYTES);
});

test('no row holds half of a surrogate pair', async () => {
  await writeValue(JSON.stringify('🎷'.repeat(600_000)));

  expect((await readRows()).every(row => row.isWellFormed())).toBe(true);
});

test('a shorter value leaves no chunks', async () => {
  await writeValue(LONG_VALUE);

  await writeValue('[]');

  expect(await storage.getAllKeys()).toEqual(['key']);
});

test('a deleted value leaves no chunks', async () => {
  const { deleteValues, writeValues } = await openChunkedStorage(storage);
  await writeValues({ key: LONG_VALUE });

  await deleteValues(['key']);

  expect(await storage.getAllKeys()).toEqual([]);
});

import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * In UTF-16 code units, each at most 3 bytes of UTF-8. Android cannot read back
 * a row that exceeds its 2 MB cursor window.
 */
const MAX_ROW_LENGTH = 500_000;
const CHUNK_KEY_SUFFIX = /#\d+$/;
const CHUNK_COUNT_PREFIX = 'chunks:';

export interface ChunkedStorage {
  listKeys(): Promise<string[]>;
  readValues(keys: string[]): Promise<Record<string, string>>;
  /** Writes all of `values` in one transaction. */
  writeValues(values: Record<string, string>): Promise<void>;
  deleteValues(keys: string[]): Promise<void>;
}

const getChunkKey = (key: string, index: number): string => `${key}#${index}`;

const isChunkKey = (key: string): boolean => CHUNK_KEY_SUFFIX.test(key);

/** Never splits a surrogate pair, whose halves have no UTF-8 encoding. */
const splitText = (text: string): string[] => {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_ROW_LENGTH;
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
};

const getRows = ([key, value]: [string, string]): [string, string][] => {
  if (value.length <= MAX_ROW_LENGTH) {
    return [[key, value]];
  }
  const chunks = splitText(value);
  return [
    [key, CHUNK_COUNT_PREFIX + chunks.length],
    ...chunks.map((chunk, index): [string, string] => [
      getChunkKey(key, index),
      chunk,
    ]),
  ];
};

/** Stores JSON values of any length. A long one is split over `<key>#0`, `<key>#1`..., and `<key>` holds their count. */
export const openChunkedStorage = async (
  storage: AsyncStorage,
): Promise<ChunkedStorage> => {
  const chunkKeys = new Set((await storage.getAllKeys()).filter(isChunkKey));

  const findChunkKeys = (keys: string[]): string[] =>
    [...chunkKeys].filter(chunkKey =>
      keys.includes(chunkKey.replace(CHUNK_KEY_SUFFIX, '')),
    );

  const deleteRows = async (keys: string[]): Promise<void> => {
    if (keys.length > 0) {
      await storage.removeMany(keys);
      keys.forEach(key => chunkKeys.delete(key));
    }
  };

  const readChunks = async (key: string, header: string): Promise<string> => {
    const keys = Array.from(
      { length: Number(header.slice(CHUNK_COUNT_PREFIX.length)) },
      (_, index) => getChunkKey(key, index),
    );
    const chunks = await storage.getMany(keys);
    return keys.map(chunkKey => chunks[chunkKey]).join('');
  };

  return {
    listKeys: async () =>
      (await storage.getAllKeys()).filter(key => !isChunkKey(key)),
    readValues: async keys => {
      const rows = await storage.getMany(keys);
      const values: Record<string, string> = {};
      for (const [key, row] of Object.entries(rows)) {
        if (row !== null) {
          values[key] = row.startsWith(CHUNK_COUNT_PREFIX)
            ? await readChunks(key, row)
            : row;
        }
      }
      return values;
    },
    writeValues: async values => {
      const rows = Object.fromEntries(Object.entries(values).flatMap(getRows));
      await storage.setMany(rows);
      Object.keys(rows)
        .filter(isChunkKey)
        .forEach(key => chunkKeys.add(key));
      // A value that became shorter leaves chunks behind.
      await deleteRows(
        findChunkKeys(Object.keys(values)).filter(key => !(key in rows)),
      );
    },
    deleteValues: keys => deleteRows([...keys, ...findChunkKeys(keys)]),
  };
};

import type { DatabaseTransaction } from '../../db/database';
import { EXPORT_FORMAT, EXPORT_VERSION } from './exportFormat';
import { JSON_SECTIONS } from './jsonSections';

/** Yields the text of the export's JSON file, with one record per line. */
export async function* generateJsonFile(
  snapshot: DatabaseTransaction,
  userId: string,
): AsyncGenerator<string, void> {
  const exportedAt = new Date().toISOString();
  yield `{"format":"${EXPORT_FORMAT}","version":${EXPORT_VERSION},"exportedAt":"${exportedAt}"`;

  for (const { name, isSingleRecord, readRecords } of JSON_SECTIONS) {
    yield isSingleRecord ? `,\n"${name}":` : `,\n"${name}":[`;
    let separator = '\n';
    for await (const records of readRecords(snapshot, userId)) {
      yield (
        separator + records.map(record => JSON.stringify(record)).join(',\n')
      );
      separator = ',\n';
    }
    if (!isSingleRecord) {
      yield ']';
    }
  }
  yield '}\n';
}

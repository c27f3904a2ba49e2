import { hash } from 'node:crypto';

/** Returns a UUID-formatted hash of `parts`. */
export const deriveId = (...parts: unknown[]): string =>
  hash('sha256', JSON.stringify(parts)).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    '$1-$2-$3-$4-$5',
  );

/** Returns the id that a source's log or review gets in the user's account. A repeated import derives it again. */
export const getImportedId = (userId: string, sourceId: string): string =>
  deriveId(userId, sourceId);

/** Returns the ids under which the account may already have the record: it is the source itself, or imported it before. */
export const getPossibleIds = (userId: string, sourceId: string): string[] => [
  sourceId,
  getImportedId(userId, sourceId),
];

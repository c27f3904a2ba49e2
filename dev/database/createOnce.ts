import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  renameDatabase,
} from './server';

/**
 * Creates `databaseName` and calls `populate`, unless the database exists. It has a
 * staging name until `populate` succeeds, so an interrupted run starts over.
 */
export const createDatabaseOnce = async (
  databaseName: string,
  populate: (databaseUrl: string) => Promise<void>,
): Promise<void> => {
  if (await hasDatabase(databaseName)) {
    return;
  }
  const stagingName = `staging_${databaseName}`;
  await dropDatabase(stagingName);
  await createDatabase(stagingName);
  await populate(getDatabaseUrl(stagingName));
  await renameDatabase(stagingName, databaseName);
};

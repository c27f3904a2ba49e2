import { afterAll, inject } from 'vitest';

import { createIsolatedApi } from './isolatedApi';

/** Builds the API on a new database that is dropped after the calling test file. */
export const createTestApi = async (contextOverrides = {}) => {
  const api = await createIsolatedApi(inject('templateName'), contextOverrides);
  afterAll(api.dispose);
  return api;
};

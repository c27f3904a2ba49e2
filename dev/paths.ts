import path from 'node:path';

const REPOSITORY_ROOT = path.dirname(import.meta.dirname);

export const resolveRepositoryPath = (...segments: string[]): string =>
  path.join(REPOSITORY_ROOT, ...segments);

import { resolveRepositoryPath } from '../../../dev/paths';
import { runProcess } from '../../../test/project/commands';

/** Builds `backend/dist` once per run, for the tests that start the production API. */
export default async function buildApi() {
  await runProcess('npm', ['run', 'build'], { cwd: resolveRepositoryPath() });
}

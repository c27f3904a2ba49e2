// `npm test` runs this beside the static checks, so that Playwright's setup finds the bundle current.
import { updateWebBundle } from './webBundle';

await updateWebBundle();

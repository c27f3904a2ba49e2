// On Node 20, `--import tsx` does not apply to worker threads. Importing this file does.
import { register } from 'tsx/esm/api';

register();

import type en from '../en/feed';

export default {} satisfies typeof en;

import type en from '../en/moderation';

export default {} satisfies typeof en;

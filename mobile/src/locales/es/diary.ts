import type en from '../en/diary';

export default {} satisfies typeof en;

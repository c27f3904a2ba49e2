import type en from '../en/artist';

export default {} satisfies typeof en;

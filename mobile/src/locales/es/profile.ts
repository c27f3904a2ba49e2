import type en from '../en/profile';

export default {} satisfies typeof en;

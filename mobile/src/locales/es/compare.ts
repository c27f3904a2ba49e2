import type en from '../en/compare';

export default {} satisfies typeof en;

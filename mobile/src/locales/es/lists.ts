import type en from '../en/lists';

export default {} satisfies typeof en;

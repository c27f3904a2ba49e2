import type en from '../en/album';

export default {} satisfies typeof en;

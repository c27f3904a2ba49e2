import type en from '../en/notifications';

export default {} satisfies typeof en;

import type en from '../en/chat';

export default {} satisfies typeof en;

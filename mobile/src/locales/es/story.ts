import type en from '../en/story';

export default {} satisfies typeof en;

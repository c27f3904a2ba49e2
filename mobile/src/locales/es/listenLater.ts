import type en from '../en/listenLater';

export default {} satisfies typeof en;

import type en from '../en/historyImport';

export default {} satisfies typeof en;

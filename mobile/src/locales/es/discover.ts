import type en from '../en/discover';

export default {} satisfies typeof en;

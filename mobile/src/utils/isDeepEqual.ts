import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

/** Compares plain objects and arrays by content, and other values by identity. */
export const isDeepEqual = <Value>(previous: Value, next: Value): boolean =>
  copyWithStructuralSharing(previous, next) === previous;

import type { AppStore } from '../store';
import { selectQueuedWrites, type Write } from './outboxSlice';

/** Resolves with the write if its first attempt is rejected, and with null if it syncs or has to wait. */
export const waitForImmediateRejection = (
  store: AppStore,
  writeId: string,
): Promise<Write | null> =>
  new Promise(resolve => {
    const checkWrite = (): void => {
      const queue = selectQueuedWrites(store.getState());
      const write = queue.find(({ id }) => id === writeId);
      const isQueueWaiting = queue.some(
        ({ status, error }) => status === 'pending' && error,
      );
      if (write?.status !== 'pending' || isQueueWaiting) {
        unsubscribe();
        resolve(write?.status === 'rejected' ? write : null);
      }
    };
    const unsubscribe = store.subscribe(checkWrite);
    checkWrite();
  });

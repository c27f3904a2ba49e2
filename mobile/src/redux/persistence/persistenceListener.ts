import type { StartListening } from '../types';
import { storageWriteSettled } from './storageHealth';
import { hasStoredStateChanged } from './storageLayout';

/** Writes each change to storage without a delay, so that it survives the process being killed. */
export const startPersistence = (startListening: StartListening): void => {
  startListening({
    predicate: (_action, state, previousState) =>
      hasStoredStateChanged(previousState, state),
    effect: async (
      _action,
      { dispatch, extra, getOriginalState, getState },
    ) => {
      try {
        await extra.stateStorage.saveChanges(getOriginalState(), getState());
        dispatch(storageWriteSettled(true));
      } catch {
        dispatch(storageWriteSettled(false));
      }
    },
  });
};

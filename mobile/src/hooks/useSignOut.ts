import { selectQueuedWrites } from '../redux/outbox/outboxSlice';
import { signOut } from '../redux/sessionThunks';
import type { RootState } from '../redux/types';
import { useAppStore } from './useAppStore';
import { useDialog } from './useDialog';
import { useTranslation } from './useTranslation';

const countUnsentWork = (state: RootState): number =>
  selectQueuedWrites(state).length +
  Object.keys(state.drafts).length +
  Object.keys(state.messageDrafts).length;

/** Returns a function that signs out after a confirmation, which warns of unsent work. */
export const useSignOut = (): (() => Promise<void>) => {
  const { t } = useTranslation();
  const store = useAppStore();
  const { askConfirmation } = useDialog();

  return async () => {
    const count = countUnsentWork(store.getState());
    const isConfirmed = await askConfirmation({
      title: t('settings.signOutTitle'),
      message: count > 0 ? t('settings.unsentWork', { count }) : undefined,
      confirmLabel: t('settings.signOut'),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      await store.dispatch(signOut());
    }
  };
};

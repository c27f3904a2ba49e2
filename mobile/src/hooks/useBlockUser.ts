import type { User } from '@fullspin/contract/profiles';
import { useTranslation } from 'react-i18next';

import { useBlockUserMutation } from '../redux/api/blocks';
import { useDialog } from './useDialog';
import { useErrorToast } from './useErrorToast';
import { useRequireMember } from './useRequireMember';
import { useToast } from './useToast';

type BlockUser = (user: User, onBlocked?: () => void) => void;

/** Returns a function that asks for confirmation and then blocks `user`. */
export const useBlockUser = (): BlockUser => {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const { askConfirmation } = useDialog();
  const showToast = useToast();
  const showError = useErrorToast();
  const [requestBlock] = useBlockUserMutation();

  const confirmBlock: BlockUser = async ({ id, handle }, onBlocked) => {
    const isConfirmed = await askConfirmation({
      title: t('profile.blockTitle', { handle }),
      message: t('profile.blockMessage'),
      confirmLabel: t('profile.block'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await requestBlock(id);
    if (error) {
      showError(error);
    } else {
      showToast(t('profile.blocked', { handle }));
      onBlocked?.();
    }
  };

  return (user, onBlocked) =>
    requireMember(() => confirmBlock(user, onBlocked), {
      allowSuspended: true,
    });
};

import type { User } from '@fullspin/contract/profiles';

import { useBlockUserMutation } from '../redux/api/blocks';
import { useDialog } from './useDialog';
import { useOutcomeToast } from './useOutcomeToast';
import { useRequireMember } from './useRequireMember';
import { useTranslation } from './useTranslation';

type BlockUser = (user: User, onBlocked?: () => void) => void;

/** Returns a function that asks for confirmation and then blocks `user`. */
export const useBlockUser = (): BlockUser => {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const { askConfirmation } = useDialog();
  const showOutcome = useOutcomeToast();
  const [requestBlock] = useBlockUserMutation();

  const confirmBlock: BlockUser = async ({ id, handle }, onBlocked) => {
    const isConfirmed = await askConfirmation({
      title: t('profile.blockTitle', { handle }),
      message: t('profile.blockMessage'),
      confirmLabel: t('profile.block'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await showOutcome(requestBlock(id), t('profile.blocked', { handle })))
    ) {
      onBlocked?.();
    }
  };

  return (user, onBlocked) =>
    requireMember(() => confirmBlock(user, onBlocked), {
      allowSuspended: true,
    });
};

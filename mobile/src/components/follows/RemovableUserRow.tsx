import type { User } from '@fullspin/contract/profiles';
import type { ReactElement } from 'react';

import { useDialog } from '../../hooks/useDialog';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import { blocksApi } from '../../redux/api/blocks';
import { followsApi } from '../../redux/api/follows';
import Button from '../Button';
import MemberRow from '../MemberRow';

const ENDPOINTS = {
  removeFollower: followsApi.endpoints.removeFollower,
  unblock: blocksApi.endpoints.unblockUser,
};

interface Props {
  action: keyof typeof ENDPOINTS;
  user: User;
}

/** A row of the user's followers or blocked users, with a button that removes it after a confirmation. */
const RemovableUserRow = ({ action, user }: Props): ReactElement => {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const { askConfirmation } = useDialog();
  const showError = useErrorToast();
  const [removeUser, { isLoading }] = ENDPOINTS[action].useMutation();
  const { id, handle } = user;

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t(`profile.${action}Title`, { handle }),
      message: t(`profile.${action}Message`),
      confirmLabel: t(`profile.${action}`),
    });
    if (isConfirmed) {
      await removeUser(id).unwrap().catch(showError);
    }
  };
  const startRemoval = (): void => requireMember(confirmRemoval);

  return (
    <MemberRow
      user={user}
      // A blocked user's profile cannot be opened, so a tap on the row offers to unblock.
      onPress={action === 'unblock' ? startRemoval : undefined}
      trailing={
        <Button
          label={t(`profile.${action}`)}
          accessibilityLabel={t(`profile.${action}User`, { handle })}
          variant="secondary"
          size="small"
          isDisabled={isLoading}
          onPress={startRemoval}
        />
      }
    />
  );
};

export default RemovableUserRow;

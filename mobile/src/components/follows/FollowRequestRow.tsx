import type { User } from '@fullspin/contract/profiles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useAcceptFollowRequestMutation,
  useRemoveFollowerMutation,
} from '../../redux/api/follows';
import Button from '../Button';
import IconButton from '../IconButton';
import MemberRow from '../MemberRow';

interface Props {
  user: User;
}

const FollowRequestRow = ({ user }: Props): ReactElement => {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const showError = useErrorToast();
  const [acceptRequest, { isLoading: isAccepting }] =
    useAcceptFollowRequestMutation();
  const [declineRequest, { isLoading: isDeclining }] =
    useRemoveFollowerMutation();
  const { id, handle } = user;

  return (
    <MemberRow
      user={user}
      trailing={
        <>
          <Button
            label={t('profile.accept')}
            accessibilityLabel={t('profile.acceptUser', { handle })}
            size="small"
            isDisabled={isAccepting || isDeclining}
            onPress={() =>
              requireMember(() => acceptRequest(id).unwrap().catch(showError))
            }
          />
          <IconButton
            icon={X}
            label={t('profile.declineUser', { handle })}
            color="secondary"
            isDisabled={isAccepting || isDeclining}
            onPress={() =>
              requireMember(() => declineRequest(id).unwrap().catch(showError))
            }
          />
        </>
      }
    />
  );
};

export default FollowRequestRow;

import type { FollowListUser, FollowState } from '@fullspin/contract/follows';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDialog } from '../../hooks/useDialog';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useFollowUserMutation,
  useUnfollowUserMutation,
} from '../../redux/api/follows';
import Button from '../Button';

const LABEL_KEYS = {
  none: 'follow',
  pending: 'requested',
  active: 'unfollow',
} as const;

interface Props {
  user: FollowListUser;
  style?: StyleProp<ViewStyle>;
}

const FollowButton = ({ user, style }: Props): ReactElement => {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const { askConfirmation } = useDialog();
  const showError = useErrorToast();
  const [followUser] = useFollowUserMutation();
  const [unfollowUser] = useUnfollowUserMutation();
  // The optimistic state shows until `user` is replaced by a refetch or by list recycling.
  const [state, setState] = useRecyclingState(user.followState, [user]);
  const [isSaving, setIsSaving] = useRecyclingState(false, [user.id]);
  const { id, handle, isPrivate } = user;

  const saveState = async (nextState: FollowState): Promise<void> => {
    setState(nextState);
    setIsSaving(true);
    const { error } = await (nextState === 'none'
      ? unfollowUser(id)
      : followUser(id));
    setIsSaving(false);
    if (error) {
      setState(state);
      showError(error);
    }
  };

  const confirmLosingAccess = (): Promise<boolean> =>
    askConfirmation({
      title: t('profile.unfollowTitle', { handle }),
      message: t('profile.unfollowMessage'),
      confirmLabel: t('profile.confirmUnfollow'),
      isDestructive: true,
    });

  const toggleFollow = async (): Promise<void> => {
    const hasApproval = isPrivate && state === 'active';
    if (state === 'none') {
      await saveState(isPrivate ? 'pending' : 'active');
    } else if (!hasApproval || (await confirmLosingAccess())) {
      await saveState('none');
    }
  };

  return (
    <Button
      label={t(`profile.${LABEL_KEYS[state]}`)}
      accessibilityLabel={t(`profile.${LABEL_KEYS[state]}User`, { handle })}
      variant={state === 'none' ? 'primary' : 'secondary'}
      size="small"
      isDisabled={isSaving}
      onPress={() => requireMember(toggleFollow)}
      style={style}
    />
  );
};

export default FollowButton;

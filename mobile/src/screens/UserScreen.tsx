import type { ReactElement } from 'react';

import ProfileContent from '../components/profile/ProfileContent';
import SafetyButtons from '../components/profile/SafetyButtons';
import ResourceFallback from '../components/ResourceFallback';
import Screen from '../components/Screen';
import { useAppSelector } from '../hooks/useAppStore';
import { useResource } from '../hooks/useResource';
import { usersApi } from '../redux/api/users';
import { selectUserId } from '../redux/session';
import type { StackScreenProps } from '../types/navigation';

const UserScreen = ({ route }: StackScreenProps<'User'>): ReactElement => {
  const viewerId = useAppSelector(selectUserId);
  const resource = useResource(usersApi.endpoints.getUser, route.params.userId);
  const user = resource.data;
  const isOtherUser = user !== undefined && user.id !== viewerId;

  return (
    <Screen
      title={user?.handle}
      right={isOtherUser && <SafetyButtons user={user} />}
      rightButtonCount={isOtherUser ? 2 : 1}
    >
      {user ? (
        <ProfileContent user={user} refetchUser={resource.refetch} />
      ) : (
        <ResourceFallback resource={resource} />
      )}
    </Screen>
  );
};

export default UserScreen;

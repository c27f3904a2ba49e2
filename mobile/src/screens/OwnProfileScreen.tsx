import { skipToken } from '@reduxjs/toolkit/query/react';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import GuestPrompt from '../components/GuestPrompt';
import IconButton from '../components/IconButton';
import ProfileContent from '../components/profile/ProfileContent';
import ResourceFallback from '../components/ResourceFallback';
import Screen from '../components/Screen';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useAppStore';
import { useResource } from '../hooks/useResource';
import { useTranslation } from '../hooks/useTranslation';
import { usersApi } from '../redux/api/users';
import { selectProfile } from '../redux/session';

const OwnProfileScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useAppSelector(selectProfile);
  const user = useResource(
    usersApi.endpoints.getUser,
    profile?.id ?? skipToken,
  );

  if (!profile) {
    return (
      <Screen title={t('tabs.Profile')} left={null}>
        <GuestPrompt
          icon={CircleUser}
          title={t('profile.guestTitle')}
          message={t('profile.guestMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={profile.handle}
      left={null}
      right={
        <IconButton
          icon={Settings}
          label={t('profile.openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {user.data ? (
        <ProfileContent user={user.data} refetchUser={user.refetch} />
      ) : (
        <ResourceFallback resource={user} />
      )}
    </Screen>
  );
};

export default OwnProfileScreen;

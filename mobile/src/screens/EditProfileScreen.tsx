import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';

import EditProfileForm from '../components/profile/EditProfileForm';
import ResourceFallback from '../components/ResourceFallback';
import Screen from '../components/Screen';
import { useAppSelector } from '../hooks/useAppStore';
import { useResource } from '../hooks/useResource';
import { useTranslation } from '../hooks/useTranslation';
import { usersApi } from '../redux/api/users';
import { selectUserId } from '../redux/session';

const EditProfileScreen = (): ReactElement => {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const user = useResource(usersApi.endpoints.getUser, userId ?? skipToken);

  return (
    <Screen title={t('profile.edit')}>
      {user.data ? (
        <EditProfileForm user={user.data} />
      ) : (
        <ResourceFallback resource={user} />
      )}
    </Screen>
  );
};

export default EditProfileScreen;

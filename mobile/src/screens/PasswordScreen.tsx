import type { ReactElement } from 'react';

import ResourceFallback from '../components/ResourceFallback';
import Screen from '../components/Screen';
import PasswordForm from '../components/settings/PasswordForm';
import { useResource } from '../hooks/useResource';
import { useTranslation } from '../hooks/useTranslation';
import { authApi } from '../redux/api/auth';

const PasswordScreen = (): ReactElement => {
  const { t } = useTranslation();
  const credentials = useResource(authApi.endpoints.getCredentials, undefined);

  return (
    <Screen title={t('settings.password')}>
      {credentials.data ? (
        <PasswordForm {...credentials.data} />
      ) : (
        <ResourceFallback resource={credentials} />
      )}
    </Screen>
  );
};

export default PasswordScreen;

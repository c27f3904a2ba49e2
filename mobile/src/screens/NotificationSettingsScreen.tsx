import { NOTIFICATION_TYPES } from '@fullspin/contract/notifications';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '../components/AppText';
import ErrorText from '../components/ErrorText';
import ResourceFallback from '../components/ResourceFallback';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import SwitchRow from '../components/SwitchRow';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useRequireMember } from '../hooks/useRequireMember';
import { useResource } from '../hooks/useResource';
import { useTranslation } from '../hooks/useTranslation';
import {
  notificationsApi,
  useUpdateNotificationSettingsMutation,
} from '../redux/api/notifications';

const NotificationSettingsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const getErrorMessage = useErrorMessage();
  const resource = useResource(
    notificationsApi.endpoints.getNotificationSettings,
    undefined,
  );
  const [updateSettings, { error }] = useUpdateNotificationSettingsMutation();
  const settings = resource.data;

  return (
    <Screen title={t('settings.notifications')}>
      {settings ? (
        <ScrollContent>
          <AppText color="secondary">{t('notifications.intro')}</AppText>
          <View>
            {NOTIFICATION_TYPES.map(type => (
              <SwitchRow
                key={type}
                label={t(`notifications.${type}Toggle`)}
                value={settings[type]}
                onChange={isOn =>
                  requireMember(() => updateSettings({ [type]: isOn }))
                }
              />
            ))}
          </View>
          <ErrorText message={error && getErrorMessage(error)} />
        </ScrollContent>
      ) : (
        <ResourceFallback resource={resource} />
      )}
    </Screen>
  );
};

export default NotificationSettingsScreen;

import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const NotificationSettingsScreen = (): ReactElement => (
  <Screen title="NotificationSettings">{null}</Screen>
);

export default NotificationSettingsScreen;

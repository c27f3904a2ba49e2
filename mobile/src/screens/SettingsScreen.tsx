import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const SettingsScreen = (): ReactElement => (
  <Screen title="Settings">{null}</Screen>
);

export default SettingsScreen;

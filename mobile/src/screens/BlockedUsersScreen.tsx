import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const BlockedUsersScreen = (): ReactElement => (
  <Screen title="BlockedUsers">{null}</Screen>
);

export default BlockedUsersScreen;

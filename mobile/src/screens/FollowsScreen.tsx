import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const FollowsScreen = (): ReactElement => (
  <Screen title="Follows">{null}</Screen>
);

export default FollowsScreen;

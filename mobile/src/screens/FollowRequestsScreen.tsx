import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const FollowRequestsScreen = (): ReactElement => (
  <Screen title="FollowRequests">{null}</Screen>
);

export default FollowRequestsScreen;

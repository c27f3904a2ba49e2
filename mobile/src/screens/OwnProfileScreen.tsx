import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const OwnProfileScreen = (): ReactElement => (
  <Screen title="OwnProfile">{null}</Screen>
);

export default OwnProfileScreen;

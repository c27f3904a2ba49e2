import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const TierListScreen = (): ReactElement => (
  <Screen title="TierList">{null}</Screen>
);

export default TierListScreen;

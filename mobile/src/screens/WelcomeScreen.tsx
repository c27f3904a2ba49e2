import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const WelcomeScreen = (): ReactElement => (
  <Screen title="Welcome">{null}</Screen>
);

export default WelcomeScreen;

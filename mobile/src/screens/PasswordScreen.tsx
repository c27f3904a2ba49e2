import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const PasswordScreen = (): ReactElement => (
  <Screen title="Password">{null}</Screen>
);

export default PasswordScreen;

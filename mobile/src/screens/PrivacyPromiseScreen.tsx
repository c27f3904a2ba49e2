import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const PrivacyPromiseScreen = (): ReactElement => (
  <Screen title="PrivacyPromise">{null}</Screen>
);

export default PrivacyPromiseScreen;

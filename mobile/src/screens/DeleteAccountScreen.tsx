import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const DeleteAccountScreen = (): ReactElement => (
  <Screen title="DeleteAccount">{null}</Screen>
);

export default DeleteAccountScreen;

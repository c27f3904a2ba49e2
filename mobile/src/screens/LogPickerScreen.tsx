import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const LogPickerScreen = (): ReactElement => (
  <Screen title="LogPicker">{null}</Screen>
);

export default LogPickerScreen;

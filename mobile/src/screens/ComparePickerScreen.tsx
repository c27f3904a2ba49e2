import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const ComparePickerScreen = (): ReactElement => (
  <Screen title="ComparePicker">{null}</Screen>
);

export default ComparePickerScreen;

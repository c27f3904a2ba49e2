import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const CompareScreen = (): ReactElement => (
  <Screen title="Compare">{null}</Screen>
);

export default CompareScreen;

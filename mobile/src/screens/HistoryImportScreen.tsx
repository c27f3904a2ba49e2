import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const HistoryImportScreen = (): ReactElement => (
  <Screen title="HistoryImport">{null}</Screen>
);

export default HistoryImportScreen;

import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const TierListEditorScreen = (): ReactElement => (
  <Screen title="TierListEditor">{null}</Screen>
);

export default TierListEditorScreen;

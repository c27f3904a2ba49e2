import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const RankingEditorScreen = (): ReactElement => (
  <Screen title="RankingEditor">{null}</Screen>
);

export default RankingEditorScreen;

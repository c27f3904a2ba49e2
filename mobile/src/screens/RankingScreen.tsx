import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const RankingScreen = (): ReactElement => (
  <Screen title="Ranking">{null}</Screen>
);

export default RankingScreen;

import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const ModerationScreen = (): ReactElement => (
  <Screen title="Moderation">{null}</Screen>
);

export default ModerationScreen;

import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const ConversationsScreen = (): ReactElement => (
  <Screen title="Conversations">{null}</Screen>
);

export default ConversationsScreen;

import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const ChatScreen = (): ReactElement => <Screen title="Chat">{null}</Screen>;

export default ChatScreen;

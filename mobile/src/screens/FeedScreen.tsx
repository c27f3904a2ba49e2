import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const FeedScreen = (): ReactElement => <Screen title="Feed">{null}</Screen>;

export default FeedScreen;

import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const StoryScreen = (): ReactElement => <Screen title="Story">{null}</Screen>;

export default StoryScreen;

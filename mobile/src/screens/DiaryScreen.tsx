import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const DiaryScreen = (): ReactElement => <Screen title="Diary">{null}</Screen>;

export default DiaryScreen;

import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const LanguageScreen = (): ReactElement => (
  <Screen title="Language">{null}</Screen>
);

export default LanguageScreen;

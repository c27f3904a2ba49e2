import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const ListenLaterScreen = (): ReactElement => (
  <Screen title="ListenLater">{null}</Screen>
);

export default ListenLaterScreen;

import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const AlbumListensScreen = (): ReactElement => (
  <Screen title="AlbumListens">{null}</Screen>
);

export default AlbumListensScreen;

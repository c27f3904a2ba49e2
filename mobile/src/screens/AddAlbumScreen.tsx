import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const AddAlbumScreen = (): ReactElement => (
  <Screen title="AddAlbum">{null}</Screen>
);

export default AddAlbumScreen;

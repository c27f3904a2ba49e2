import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const AlbumScreen = (): ReactElement => <Screen title="Album">{null}</Screen>;

export default AlbumScreen;

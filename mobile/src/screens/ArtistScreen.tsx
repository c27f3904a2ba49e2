import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const ArtistScreen = (): ReactElement => <Screen title="Artist">{null}</Screen>;

export default ArtistScreen;

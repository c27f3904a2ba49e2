import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const FavouriteGenresScreen = (): ReactElement => (
  <Screen title="FavouriteGenres">{null}</Screen>
);

export default FavouriteGenresScreen;

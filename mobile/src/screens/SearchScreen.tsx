import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const SearchScreen = (): ReactElement => <Screen title="Search">{null}</Screen>;

export default SearchScreen;

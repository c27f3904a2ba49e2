import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const UserScreen = (): ReactElement => <Screen title="User">{null}</Screen>;

export default UserScreen;

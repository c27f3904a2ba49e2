import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const EditProfileScreen = (): ReactElement => (
  <Screen title="EditProfile">{null}</Screen>
);

export default EditProfileScreen;

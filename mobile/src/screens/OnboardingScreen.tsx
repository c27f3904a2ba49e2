import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const OnboardingScreen = (): ReactElement => (
  <Screen title="Onboarding">{null}</Screen>
);

export default OnboardingScreen;

import type { ReactElement } from 'react';

import { useAppSelector } from '../hooks/useAppStore';
import { useActionAfterSignIn } from '../hooks/useRequireMember';
import { selectSessionStatus } from '../redux/session';
import OnboardingScreen from '../screens/OnboardingScreen';
import WelcomeScreen from '../screens/WelcomeScreen';

/** Welcome and Onboarding share a route, so that a guest returns to the screen under it. */
const SignInFlow = (): ReactElement => {
  useActionAfterSignIn();
  return useAppSelector(selectSessionStatus) === 'signedIn' ? (
    <OnboardingScreen />
  ) : (
    <WelcomeScreen />
  );
};

export default SignInFlow;

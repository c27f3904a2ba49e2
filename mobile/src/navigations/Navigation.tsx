import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
} from 'react';

import { COLORS } from '../constants/theme';
import { useAppSelector } from '../hooks/useAppStore';
import { selectSessionStatus } from '../redux/session';
import { LINKING } from './linking';

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: COLORS.accent,
    background: COLORS.page,
    card: COLORS.page,
  },
};

/** The navigation container. When a session ends, it clears the history and shows Welcome. */
const Navigation = ({ children }: PropsWithChildren): ReactElement => {
  const navigationRef = useNavigationContainerRef();
  const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  const wasSignedIn = useRef(isSignedIn);

  useEffect(() => {
    if (wasSignedIn.current && !isSignedIn && navigationRef.isReady()) {
      navigationRef.resetRoot({ routes: [{ name: 'Welcome' }] });
    }
    wasSignedIn.current = isSignedIn;
  }, [isSignedIn, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={THEME} linking={LINKING}>
      {children}
    </NavigationContainer>
  );
};

export default Navigation;

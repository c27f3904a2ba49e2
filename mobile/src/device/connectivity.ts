import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './types';

export const createConnectivity = (): Connectivity => {
  // By default NetInfo polls clients3.google.com on iOS. The app contacts its own API only.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      // A null `isConnected` means unknown, in which case requests are attempted.
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
};

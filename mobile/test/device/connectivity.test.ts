import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '../../src/device/connectivity';

test("NetInfo's request to a third-party host is turned off", () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

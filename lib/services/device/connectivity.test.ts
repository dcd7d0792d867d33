import NetInfo from '@react-native-community/netinfo';

import { createDeviceConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitLinkState(isConnected: boolean | null): void {
  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected });
}

test("NetInfo's reachability request is turned off", () => {
  createDeviceConnectivity();
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expected) => {
  const connectivity = createDeviceConnectivity();
  emitLinkState(isConnected);
  expect(connectivity.isOnline()).toBe(expected);
});

test('a subscriber is called only when the state changes', () => {
  const listener = jest.fn();
  createDeviceConnectivity().subscribe(listener);
  [true, false, false, true, null].forEach(emitLinkState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

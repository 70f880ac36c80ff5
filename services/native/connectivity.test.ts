import NetInfo from '@react-native-community/netinfo';

import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function emitNetworkState(isConnected) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
}

it('counts an unknown state as online', () => {
  const connectivity = createNativeConnectivity();

  emitNetworkState(null);

  expect(connectivity.isOnline()).toBe(true);
});

it('publishes only changes of the connection', () => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);

  [true, false, false, true].forEach(emitNetworkState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

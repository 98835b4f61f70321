import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { networkState } from './networkState';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  networkState.subscribeToConnection(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it.each([
  ['active', 1],
  ['background', 0],
])('refreshes the connection in app state %s %i times', (appState, expectedCount) => {
  NetInfo.refresh.mockClear();
  networkState.subscribeToConnection(jest.fn());

  AppState.addEventListener.mock.lastCall[1](appState);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(expectedCount);
});

it('disables the reachability requests to a third party', () => {
  networkState.subscribeToConnection(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

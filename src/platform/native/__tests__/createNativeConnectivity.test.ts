import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNativeConnectivity } from '../createNativeConnectivity';

const mockUnsubscribe = jest.fn();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => mockUnsubscribe),
}));

it('turns the reachability requests off before any subscription', () => {
  createNativeConnectivity();
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s, whatever the reachability', (isConnected, expected) => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  handleState({ isConnected, isInternetReachable: false } as NetInfoState);
  expect(listener).toHaveBeenCalledWith(expected);
});

it('unsubscribes from the library', () => {
  const unsubscribe = createNativeConnectivity().subscribe(jest.fn());
  unsubscribe();
  expect(mockUnsubscribe).toHaveBeenCalled();
});

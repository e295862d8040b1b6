import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from '../../src/services/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.com';

test('checks reachability against the health route of the API', () => {
  createConnectivity(API_URL);

  const [{reachabilityUrl}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('https://api.example.com/health');
});

test.each([
  {states: [null, true], expectedCount: 0},
  {states: [true, false], expectedCount: 0},
  {states: [false, null], expectedCount: 0},
  {states: [false, null, true], expectedCount: 1},
  {states: [false, true, true], expectedCount: 1},
  {states: [false, true, false, true], expectedCount: 2},
])(
  'reports $expectedCount reconnections for reachability $states',
  ({states, expectedCount}) => {
    const listener = jest.fn();
    createConnectivity(API_URL).subscribeToReconnection(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    states.forEach(isInternetReachable => emitState({isInternetReachable}));

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

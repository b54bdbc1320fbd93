import {NetworkMonitor} from './NetworkMonitor';
import {createNetInfoFake} from '../../../dev/fakes/createNetInfoFake';

test('the reachability request of netinfo is turned off', () => {
  const {netInfo} = new NetworkMonitor(createNetInfoFake());

  expect(netInfo.configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  const netInfo = createNetInfoFake();
  const listener = jest.fn();
  new NetworkMonitor(netInfo).subscribe(listener);

  netInfo.setConnected(isConnected);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoConnectivity } from './expoConnectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function startWatch(initialState: Promise<object>) {
  const subscription = { remove: jest.fn() };
  jest.mocked(addNetworkStateListener).mockReset().mockReturnValue(subscription);
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  const listener = jest.fn();
  const stopWatch = expoConnectivity.watchConnection(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.calls[0];
  return { listener, emitState, stopWatch, subscription };
}

const flushPromises = () => new Promise(setImmediate);

it('reports the initial state and each change', async () => {
  const { listener, emitState } = startWatch(Promise.resolve({ isConnected: false }));
  await flushPromises();
  emitState({ isConnected: true });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('counts a network that is not yet validated as connected', async () => {
  const state = { isConnected: true, isInternetReachable: false };
  const { listener } = startWatch(Promise.resolve(state));
  await flushPromises();
  expect(listener.mock.calls).toEqual([[true]]);
});

it('discards an initial state that resolves after a change', async () => {
  const { listener, emitState } = startWatch(Promise.resolve({ isConnected: true }));
  emitState({ isConnected: false });
  await flushPromises();
  expect(listener.mock.calls).toEqual([[false]]);
});

it('reports nothing when the initial state cannot be read', async () => {
  const { listener } = startWatch(Promise.reject(new Error('No network service')));
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after it is stopped', async () => {
  const { listener, stopWatch, subscription } = startWatch(Promise.resolve({ isConnected: true }));
  stopWatch();
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

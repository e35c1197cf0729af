import { AppState } from 'react-native';

import { nativeAppLifecycle } from './nativeAppLifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

function countEvents(subscribe, state) {
  const listener = jest.fn();
  subscribe(listener);
  AppState.addEventListener.mock.lastCall[1](state);
  return listener.mock.calls.length;
}

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('the state %s emits %d foreground events', (state, expectedCount) => {
  expect(countEvents(nativeAppLifecycle.subscribeToForeground, state)).toBe(expectedCount);
});

test.each([
  ['active', 0],
  ['inactive', 1],
  ['background', 1],
])('the state %s emits %d background events', (state, expectedCount) => {
  expect(countEvents(nativeAppLifecycle.subscribeToBackground, state)).toBe(expectedCount);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
  ['unknown', false],
])('isForeground in the state %s is %s', (state, expected) => {
  AppState.currentState = state;
  expect(nativeAppLifecycle.isForeground()).toBe(expected);
});

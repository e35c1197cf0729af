jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers();
});

// React Native has these two and Jest has not. Here the app is never idle, so it preloads nothing.
globalThis.requestIdleCallback = jest.fn();
globalThis.cancelIdleCallback = jest.fn();

import { AppState } from 'react-native';

import { nativeAppLifecycle } from './nativeAppLifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

test('only the active state is a foreground event', () => {
  const listener = jest.fn();
  nativeAppLifecycle.subscribeToForeground(listener);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.calls[0][1]);
  expect(listener).toHaveBeenCalledTimes(1);
});

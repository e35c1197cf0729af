import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Sets the mocked `AppState` and calls its listeners. */
export function changeAppState(status: AppStateStatus) {
  AppState.currentState = status;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(status)));
}

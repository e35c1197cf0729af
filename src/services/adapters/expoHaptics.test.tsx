import { Platform, Vibration } from 'react-native';

import { expoHaptics } from './expoHaptics';

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ['ios', [0, 700, 700]],
  ['android', [0, 400, 300, 400, 300, 400]],
] as const)('gives the warning three pulses on %s', (platform, expectedTimings) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  expoHaptics.playVibration('endWarning');
  expect(vibrate).toHaveBeenLastCalledWith(expectedTimings);
});

it('cancels a pattern in progress before it starts another', () => {
  const calls: string[] = [];
  jest.spyOn(Vibration, 'cancel').mockImplementation(() => void calls.push('cancel'));
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => void calls.push('vibrate'));
  expoHaptics.playVibration('unfilteredEnd');
  expect(calls).toEqual(['cancel', 'vibrate']);
});

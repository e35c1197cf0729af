import { classifySkylineView } from './skylineView';

const SETTING_SUN = { startDeg: 2, endDeg: 1 };

test.each([
  ['below the Sun throughout', 0.9, 'clear'],
  ['between the first and the last altitude of the Sun', 1.5, 'partlyHidden'],
  ['above the Sun throughout', 2.1, 'hidden'],
])('a skyline %s (%d°) is %s', (_title, altitudeDeg, expected) => {
  expect(classifySkylineView(altitudeDeg, SETTING_SUN)).toBe(expected);
});

test('a skyline under 0.1° is clear although the centre of the Sun is below it', () => {
  expect(classifySkylineView(0.09, { startDeg: 0, endDeg: -0.2 })).toBe('clear');
});

test('a skyline of 0.1° hides a Sun that is below it', () => {
  expect(classifySkylineView(0.1, { startDeg: 0, endDeg: -0.2 })).toBe('hidden');
});

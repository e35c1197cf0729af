import { getLocalDayIndex, getLocalMidnightMs } from './localDay';

const LATE_EVENING_MS = Date.parse('2027-08-02T22:30:00Z');

it('counts the next local day once the offset passes midnight', () => {
  expect(getLocalDayIndex(LATE_EVENING_MS, 120) - getLocalDayIndex(LATE_EVENING_MS, 0)).toBe(1);
});

it.each([
  [120, 0, '2027-08-02T22:00:00Z'],
  [-480, 0, '2027-08-02T08:00:00Z'],
  [120, -7, '2027-07-26T22:00:00Z'],
])('finds midnight at offset %i and day offset %i', (offsetMinutes, dayOffset, expected) => {
  expect(getLocalMidnightMs(LATE_EVENING_MS, offsetMinutes, dayOffset)).toBe(Date.parse(expected));
});

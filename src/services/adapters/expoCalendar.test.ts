import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { expoCalendar } from './expoCalendar';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const TEXTS = { title: 'Solar eclipse', location: '36.01430, -5.60440', notes: 'Notes' };
const DATES = {
  startDate: new Date('2027-08-02T07:40:00Z'),
  endDate: new Date('2027-08-02T10:01:00Z'),
};
const EVENT = {
  ...TEXTS,
  startMs: DATES.startDate.getTime(),
  endMs: DATES.endDate.getTime(),
  timeZone: 'Europe/Madrid',
};

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(Platform, { OS: 'ios', Version: '18.1' });
});

test('the dialog receives the texts, the instants and the time zone', async () => {
  await expoCalendar.openEventDialog(EVENT);
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...TEXTS,
    ...DATES,
    timeZone: 'Europe/Madrid',
  });
});

test.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('the action %s is the outcome %s', async (action, expectedOutcome) => {
  createEventInCalendarAsync.mockResolvedValueOnce({ action });
  expect(await expoCalendar.openEventDialog(EVENT)).toBe(expectedOutcome);
});

test.each([
  ['android', 16, 0],
  ['ios', '17.0', 0],
  ['ios', '16.7', 1],
])('%s %s makes %d permission requests', async (OS, Version, expectedCount) => {
  Object.assign(Platform, { OS, Version });
  await expoCalendar.openEventDialog(EVENT);
  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test('a denied permission on iOS 16 is reported', async () => {
  Object.assign(Platform, { Version: '16.7' });
  requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await expoCalendar.openEventDialog(EVENT)).toBe('permissionDenied');
});

test('a time zone that the system lacks is omitted', async () => {
  createEventInCalendarAsync.mockRejectedValueOnce({ code: 'ERR_INVALID_TIME_ZONE' });
  await expoCalendar.openEventDialog({ ...EVENT, timeZone: 'America/Coyhaique' });
  expect(createEventInCalendarAsync).toHaveBeenLastCalledWith({ ...TEXTS, ...DATES });
});

test('a missing calendar app rejects', async () => {
  createEventInCalendarAsync.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(expoCalendar.openEventDialog(EVENT)).rejects.toThrow('No Activity found');
});

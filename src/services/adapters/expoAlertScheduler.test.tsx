import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

import { TARIFA } from '../../../test/alertFixtures';
import version1Notification from '../../../test/fixtures/notificationVersion1.json';

import type { Alert } from './alertScheduler';
import { createExpoAlertScheduler } from './expoAlertScheduler';

jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'es' }] }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

const ALERT: Alert = {
  id: 'place-0/2027-08-02/totalityEnd',
  kind: 'totalityEnd',
  fireAtMs: Date.UTC(2027, 7, 2, 8, 49),
  title: 'Title',
  body: 'Body',
  target: { location: TARIFA, eclipseId: '2027-08-02' },
};

/** Schedules ALERT, and returns the request that the system would then hold. */
async function scheduleRequest(scheduler = createExpoAlertScheduler()) {
  await scheduler.scheduleAlert(ALERT);
  return native.scheduleNotificationAsync.mock.calls[0][0];
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(canScheduleExactAlarms).mockResolvedValue(true);
  native.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    native.scheduleNotificationAsync.mock.calls.map(([request]) => request),
  );
});

test('an alert is a time-sensitive notification on a date', async () => {
  expect(await scheduleRequest()).toMatchObject({
    identifier: ALERT.id,
    content: { title: 'Title', body: 'Body', sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: ALERT.fireAtMs },
  });
});

test.each([
  ['totalityEnd', 'filterAlarm'],
  ['filterReminder', 'filterAlarm'],
  ['totalityStart', 'eclipseAlerts'],
] as const)('a %s alert uses the channel %s', async (kind, channelId) => {
  await createExpoAlertScheduler().scheduleAlert({ ...ALERT, kind });
  expect(native.scheduleNotificationAsync.mock.calls[0][0].trigger).toMatchObject({ channelId });
});

describe('the sound status', () => {
  const { HIGH, LOW } = Notifications.AndroidImportance;
  const AUDIBLE_CHANNEL = { importance: HIGH, sound: 'default' };

  test.each([
    ['audible', AUDIBLE_CHANNEL, 1],
    ['doNotDisturb', AUDIBLE_CHANNEL, 2],
    ['silentChannel', { importance: LOW, sound: 'default' }, 1],
    ['silentChannel', { importance: HIGH, sound: null }, 1],
  ])(
    'on Android is %s for channel %j and filter %d',
    async (expectedStatus, channel, interruptionFilter) => {
      native.setNotificationChannelAsync.mockResolvedValue(channel);
      native.getPermissionsAsync.mockResolvedValue({ android: { interruptionFilter } });
      expect(await createExpoAlertScheduler().getSoundStatus()).toBe(expectedStatus);
    },
  );

  test.each([
    ['audible', true],
    ['soundOff', false],
  ])('on iOS is %s for allowsSound %s', async (expectedStatus, allowsSound) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    native.getPermissionsAsync.mockResolvedValue({ ios: { allowsSound } });
    expect(await createExpoAlertScheduler().getSoundStatus()).toBe(expectedStatus);
  });
});

test('the alarm channel uses the alarm volume', async () => {
  native.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  await createExpoAlertScheduler().getPermissionStatus();
  expect(native.setNotificationChannelAsync).toHaveBeenCalledWith(
    'filterAlarm',
    expect.objectContaining({ audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM } }),
  );
});

test("the Do Not Disturb page is Android's own", async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await createExpoAlertScheduler().openSystemSettings('doNotDisturb');
  expect(sendIntent).toHaveBeenCalledWith('android.settings.ZEN_MODE_SETTINGS');
});

test.each([
  ['totalityEnd', true],
  ['totalityStart', false],
])('in the foreground a %s alert is shown, with sound: %s', async (kind, shouldPlaySound) => {
  createExpoAlertScheduler();
  const [{ handleNotification }] = native.setNotificationHandler.mock.calls[0];
  const content = { data: { alertJson: JSON.stringify({ ...ALERT, kind }) } };
  expect(await handleNotification({ request: { content } })).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound,
  });
});

describe('pending alerts', () => {
  test('are read back as they were scheduled', async () => {
    const scheduler = createExpoAlertScheduler();
    await scheduleRequest(scheduler);
    expect(await scheduler.getPendingAlerts()).toEqual([
      { id: ALERT.id, alert: ALERT, needsRescheduling: false },
    ]);
  });

  test('need rescheduling in a new process', async () => {
    await scheduleRequest();
    expect((await createExpoAlertScheduler().getPendingAlerts())[0].needsRescheduling).toBe(true);
  });

  test('need rescheduling once exact alarms become allowed', async () => {
    const scheduler = createExpoAlertScheduler();
    jest.mocked(canScheduleExactAlarms).mockResolvedValueOnce(false);
    await scheduleRequest(scheduler);
    expect((await scheduler.getPendingAlerts())[0].needsRescheduling).toBe(true);
  });

  test('include a notification that release 1.0 scheduled', async () => {
    native.getAllScheduledNotificationsAsync.mockResolvedValue([version1Notification]);
    expect(await createExpoAlertScheduler().getPendingAlerts()).toMatchObject([
      {
        alert: { kind: 'totalityEnd', target: { location: { place: { name: { en: 'Tarifa' } } } } },
      },
    ]);
  });

  test('include a notification in an unknown format', async () => {
    native.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a', content: {} }]);
    expect(await createExpoAlertScheduler().getPendingAlerts()).toMatchObject([
      { id: 'a', alert: null },
    ]);
  });
});

describe('the permission', () => {
  test.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s for the response %j', async (expectedStatus, response) => {
    native.getPermissionsAsync.mockResolvedValue(response);
    expect(await createExpoAlertScheduler().getPermissionStatus()).toBe(expectedStatus);
  });

  test('is denied when the user has blocked the channel', async () => {
    native.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    native.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await createExpoAlertScheduler().getPermissionStatus()).toBe('denied');
  });

  test("request creates a high-importance channel in the system's language", async () => {
    native.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
    await createExpoAlertScheduler().requestPermission();
    expect(native.setNotificationChannelAsync).toHaveBeenCalledWith(
      'eclipseAlerts',
      expect.objectContaining({
        name: 'Avisos del eclipse',
        importance: Notifications.AndroidImportance.HIGH,
      }),
    );
  });
});

test('iOS always schedules exactly', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(canScheduleExactAlarms).mockRejectedValue(new Error('Android only'));
  expect(await createExpoAlertScheduler().canScheduleExactAlerts()).toBe(true);
});

test('the exact-alarm page is "Alarms & reminders"', async () => {
  await createExpoAlertScheduler().openSystemSettings('exactAlarms');
  expect(openSettings).toHaveBeenCalledWith('alarms');
});

describe('a tap', () => {
  test('reports the target of the alert', async () => {
    const listener = jest.fn();
    createExpoAlertScheduler().subscribeToAlertTaps(listener);
    const [handleResponse] = native.addNotificationResponseReceivedListener.mock.calls[0];
    handleResponse({ notification: { request: await scheduleRequest() } });
    expect(listener).toHaveBeenCalledWith(ALERT.target);
  });

  test('that launched the app is reported and then cleared', async () => {
    const listener = jest.fn();
    const request = await scheduleRequest();
    native.getLastNotificationResponse.mockReturnValue({ notification: { request } });
    createExpoAlertScheduler().subscribeToAlertTaps(listener);
    expect(listener).toHaveBeenCalledWith(ALERT.target);
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

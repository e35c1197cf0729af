import '@rnmapbox/maps/setup-jest';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import storageItems from './fixtures/storageVersion2.json';
import { advanceTime, pressButton } from './renderApp';

const mockUpdateTimeline = jest.fn();
const mockLoadedDataSets: string[] = [];

function mockRecordLoad(name: string) {
  mockLoadedDataSets.push(name);
  return jest.requireActual(`../data/generated/${name}.json`);
}

jest.mock('../data/generated/gazetteer.json', () => mockRecordLoad('gazetteer'));
jest.mock('../data/generated/searchIndex.json', () => mockRecordLoad('searchIndex'));
jest.mock('../data/generated/basemap/level6.json', () => mockRecordLoad('basemap/level6'));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => undefined }));
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  hasServicesEnabledAsync: async () => true,
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'granted' }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline: (entries: unknown) => mockUpdateTimeline(entries) }),
}));
jest.mock('react-native-permissions', () => ({}));

/** With a cold cache, Jest transforms the whole app inside the hook. */
const START_UP_TIMEOUT_MS = 240_000;
const START_TIME = new Date('2027-01-10T12:00:00Z');

async function renderHome() {
  const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;
  jest.setSystemTime(START_TIME);
  render(<RootComponent />);
  await advanceTime();
  await advanceTime();
  fireEvent(screen.getByRole('button', { name: 'Abrir el mapa' }), 'layout', {
    nativeEvent: { layout: { width: 350, height: 132 } },
  });
  await advanceTime(1000);
}

/** The stored settings select Spanish. Tarifa has alerts, and Luxor is the primary place. */
async function recordStartUp() {
  jest.useFakeTimers({ now: START_TIME });
  await AsyncStorage.multiSet(Object.entries(storageItems));
  jest.requireActual('../index');
  await renderHome();
  screen.unmount();
  return {
    loadedDataSets: [...mockLoadedDataSets],
    scheduledAlertIds: jest
      .mocked(scheduleNotificationAsync)
      .mock.calls.map(([{ identifier }]) => identifier),
    publishedTimelineCount: mockUpdateTimeline.mock.calls.length,
  };
}

describe('the production entry', () => {
  // A module is evaluated once per test file, so its effects are recorded before any test runs.
  let startUp: Awaited<ReturnType<typeof recordStartUp>>;
  beforeAll(async () => {
    startUp = await recordStartUp();
  }, START_UP_TIMEOUT_MS);

  it('reaches Home without the gazetteer or the detailed basemap', () => {
    expect(startUp.loadedDataSets).toEqual([]);
  });

  it('schedules the alerts of a stored place', () => {
    expect(startUp.scheduledAlertIds).toContainEqual(
      expect.stringMatching(/2027-08-02\/totalityEnd$/),
    );
  });

  it('publishes the timeline of the widget', () => {
    expect(startUp.publishedTimelineCount).toBe(1);
  });

  it('defines the background task', () => {
    expect(defineTask).toHaveBeenCalledWith('refreshAlertsAndWidget', expect.any(Function));
  });

  it('lists the stored places on Home', async () => {
    await renderHome();
    expect(screen.getByText('Tarifa')).toBeOnTheScreen();
  });

  it('shows the offline map when there is no Mapbox token', async () => {
    await renderHome();
    await pressButton('Abrir el mapa');
    await advanceTime();
    expect(screen.getByTestId('offline-map')).toBeOnTheScreen();
    expect(screen.queryByText('El mapa necesita conexión')).toBeNull();
  });
});

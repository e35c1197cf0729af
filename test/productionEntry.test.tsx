import '@rnmapbox/maps/setup-jest';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import '../index';
import storageItems from './fixtures/storageVersion1.json';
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
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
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

const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;

/** The stored settings select Spanish. Tarifa has alerts, and Luxor is the primary place. */
async function startApp() {
  jest.setSystemTime(new Date('2027-01-10T12:00:00Z'));
  await AsyncStorage.multiSet(Object.entries(storageItems));
  render(<RootComponent />);
  await advanceTime();
  await advanceTime();
  fireEvent(screen.getByRole('button', { name: 'Abrir el mapa' }), 'layout', {
    nativeEvent: { layout: { width: 350, height: 132 } },
  });
  await advanceTime(1000);
}

beforeEach(() => {
  jest.mocked(scheduleNotificationAsync).mockClear();
  mockUpdateTimeline.mockClear();
});

describe('the production entry', () => {
  // Jest loads each data set once per file, so this test precedes the one that opens the map.
  it('reaches Home without the gazetteer or the detailed basemap', async () => {
    await startApp();
    expect(mockLoadedDataSets).toEqual([]);
  });

  it('lists the stored places on Home', async () => {
    await startApp();
    expect(screen.getByText('Tarifa')).toBeOnTheScreen();
  });

  it('schedules the alerts of a stored place', async () => {
    await startApp();
    expect(scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ identifier: expect.stringMatching(/2027-08-02\/totalityEnd$/) }),
    );
  });

  it('publishes the timeline of the widget', async () => {
    await startApp();
    expect(mockUpdateTimeline).toHaveBeenCalledTimes(1);
  });

  it('defines the background task without a screen', () => {
    expect(defineTask).toHaveBeenCalledTimes(1);
  });

  it('shows the offline map when there is no Mapbox token', async () => {
    await startApp();
    await pressButton('Abrir el mapa');
    expect(screen.getByText('El mapa necesita conexión')).toBeOnTheScreen();
  });
});

import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createMemoryStorage } from '../../../dev/standIns/fakeStorage';
import { createFakeWidgetPublisher } from '../../../dev/standIns/fakeWidgetPublisher';
import { createSchedulerFixture } from '../../../test/alertFixtures';

import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function createServices() {
  const { clock, scheduler } = createSchedulerFixture();
  return {
    alertScheduler: scheduler,
    clock,
    createId: () => 'id',
    storage: createMemoryStorage(),
    widgetPublisher: createFakeWidgetPublisher(),
  };
}

const runDefinedTask = () => (defineTask as jest.Mock).mock.calls[0][1]();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(registerTaskAsync).mockResolvedValue();
});

test('the task is defined synchronously and registered under the same name', () => {
  void registerBackgroundTask(createServices());
  const [taskName] = jest.mocked(defineTask).mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 720 });
});

test('the task reports a complete refresh as a success', async () => {
  await registerBackgroundTask(createServices());
  expect(await runDefinedTask()).toBe('success');
});

test('the task reports a scheduler failure', async () => {
  const services = createServices();
  services.alertScheduler.failingMethods.add('getPendingAlerts');
  await registerBackgroundTask(services);
  expect(await runDefinedTask()).toBe('failed');
});

test('a refused registration does not stop the app', async () => {
  jest.mocked(registerTaskAsync).mockRejectedValue(new Error('Restricted'));
  await expect(registerBackgroundTask(createServices())).resolves.toBeUndefined();
});

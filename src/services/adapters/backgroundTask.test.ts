import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const runDefinedTask = () => (defineTask as jest.Mock).mock.calls[0][1]();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(registerTaskAsync).mockResolvedValue();
});

test('the task is defined synchronously and registered under the same name', () => {
  void registerBackgroundTask(async () => true);
  const [taskName] = jest.mocked(defineTask).mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 720 });
});

test('the task reports a complete refresh as a success', async () => {
  await registerBackgroundTask(async () => true);
  expect(await runDefinedTask()).toBe('success');
});

test('the task reports an incomplete refresh as a failure', async () => {
  await registerBackgroundTask(async () => false);
  expect(await runDefinedTask()).toBe('failed');
});

test('a rejected registration resolves', async () => {
  jest.mocked(registerTaskAsync).mockRejectedValue(new Error('Restricted'));
  await expect(registerBackgroundTask(async () => true)).resolves.toBeUndefined();
});

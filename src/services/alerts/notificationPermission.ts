import type { PermissionStatus } from '../device/permissionStatus';
import type { AlertScheduler } from './alertScheduler';

/** Shows the system prompt unless the user has already given a final answer. */
export async function ensureNotificationPermission(
  scheduler: AlertScheduler,
): Promise<PermissionStatus> {
  const status = await scheduler.getPermissionStatus();
  return status === 'undetermined' ? scheduler.requestPermission() : status;
}

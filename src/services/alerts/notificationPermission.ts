import type { AlertScheduler } from '@/services/adapters/alertScheduler';
import type { PermissionStatus } from '@/services/adapters/permissionStatus';

/** Shows the system prompt unless the user has already given a final answer. */
export async function ensureNotificationPermission(
  scheduler: AlertScheduler,
): Promise<PermissionStatus> {
  const status = await scheduler.getPermissionStatus();
  return status === 'undetermined' ? scheduler.requestPermission() : status;
}

import type { AlertScheduler, SoundStatus } from '@/services/adapters/alertScheduler';
import type { PermissionStatus } from '@/services/adapters/permissionStatus';

/** Why a notification would be absent, inaudible or late. `failed` is a rejected scheduler call. */
export type DeliveryProblem =
  Exclude<PermissionStatus, 'granted'> | Exclude<SoundStatus, 'audible'> | 'inexact' | 'failed';

export interface DeliverySettings {
  permission: PermissionStatus;
  canScheduleExactAlerts: boolean;
  soundStatus: SoundStatus;
}

/** Null when the scheduler rejects a query. */
export function readDeliverySettings(scheduler: AlertScheduler): Promise<DeliverySettings | null> {
  return Promise.all([
    scheduler.getPermissionStatus(),
    scheduler.canScheduleExactAlerts(),
    scheduler.getSoundStatus(),
  ]).then(
    ([permission, canScheduleExactAlerts, soundStatus]) => ({
      permission,
      canScheduleExactAlerts,
      soundStatus,
    }),
    () => null,
  );
}

/** The most serious first. A missing permission makes the other settings irrelevant. */
export function listDeliveryProblems(settings: DeliverySettings | null): DeliveryProblem[] {
  if (!settings) return ['failed'];
  const { permission, canScheduleExactAlerts, soundStatus } = settings;
  if (permission !== 'granted') return [permission];
  const problems: DeliveryProblem[] = canScheduleExactAlerts ? [] : ['inexact'];
  return soundStatus === 'audible' ? problems : [...problems, soundStatus];
}

/** Resolves to null when a notification would be audible and on time. It never rejects. */
export async function findDeliveryProblem(
  scheduler: AlertScheduler,
): Promise<DeliveryProblem | null> {
  return listDeliveryProblems(await readDeliverySettings(scheduler)).at(0) ?? null;
}

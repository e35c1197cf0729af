import { getReportingInstallId } from '@/services/telemetry/telemetry';
import { getChangeEvents } from '@/services/telemetry/usageEvents';

import type { StoreContext } from './storeContext';
import type { UserDataStore } from './userDataStore';

/** Applies the user's consent to the telemetry service, and reports each change of the user's data. */
export function monitorUsage(
  { services: { telemetry }, addDisposer }: StoreContext,
  userData: UserDataStore,
): void {
  telemetry.setInstallId(getReportingInstallId(userData.getState().settings));
  addDisposer(
    userData.subscribe((current, previous) => {
      telemetry.setInstallId(getReportingInstallId(current.settings));
      for (const event of getChangeEvents(previous, current)) void telemetry.trackEvent(event);
    }),
  );
}

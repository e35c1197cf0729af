import { useEffect } from 'react';

import { getReportingInstallId, type Telemetry } from '@/services/telemetry/telemetry';

import { useServices } from './useServices';
import { useUserDataStore } from './useUserData';

/**
 * The telemetry service, kept in step with the usage-report switch. The setting is applied before
 * the caller's own effects and store listeners run.
 */
export function useTelemetry(): Telemetry {
  const { telemetry } = useServices();
  const store = useUserDataStore();

  useEffect(() => {
    function applyConsent(): void {
      telemetry.setInstallId(getReportingInstallId(store.getState().settings));
    }
    applyConsent();
    return store.subscribe(applyConsent);
  }, [telemetry, store]);

  return telemetry;
}

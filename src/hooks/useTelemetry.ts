import { useEffect } from 'react';

import { getReportingInstallId, type Telemetry } from '../services/telemetry/telemetry';
import { useAppStore } from './useAppState';
import { useServices } from './useServices';

/**
 * The telemetry service, kept in step with the usage-report switch. The setting is applied before
 * the caller's own effects and store listeners run.
 */
export function useTelemetry(): Telemetry {
  const { telemetry } = useServices();
  const store = useAppStore();

  useEffect(() => {
    function applyConsent(): void {
      telemetry.setInstallId(getReportingInstallId(store.getState().settings));
    }
    applyConsent();
    return store.subscribe(applyConsent);
  }, [telemetry, store]);

  return telemetry;
}

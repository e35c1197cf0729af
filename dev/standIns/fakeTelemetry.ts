import type { ScenarioStore } from '../scenario';
import { createTelemetry, type Report, type Telemetry } from '@/services/telemetry/telemetry';

export interface FakeTelemetry extends Telemetry {
  /** What a server would have received, oldest first. */
  deliveredReports: (Report & { installId: string })[];
}

/** Collects reports in memory. A send fails unless the scenario is online. */
export function createFakeTelemetry(scenario: ScenarioStore): FakeTelemetry {
  const deliveredReports: FakeTelemetry['deliveredReports'] = [];
  const telemetry = createTelemetry(async (report, installId) => {
    const { connectivity } = scenario.getState();
    if (connectivity !== 'online') throw new Error(`Send failed: connectivity is ${connectivity}`);
    deliveredReports.push({ ...report, installId });
  });
  return { ...telemetry, deliveredReports };
}

import type { Settings } from '@/db/settings';

import { type ScrubbedError, scrubError } from './scrubError';
import type { UsageEvent } from './usageEvents';

/** One entry for each retry. */
const RETRY_DELAYS_MS = [2_000, 10_000, 30_000];

/** `render` was caught by the error boundary, `uncaught` by the global handler. */
export type ErrorSource = 'render' | 'uncaught';

/** The promises resolve once the report is delivered or dropped, and never reject. */
export interface Telemetry {
  /** Null, the initial value, turns reporting off and cancels every pending request and retry. */
  setInstallId(installId: string | null): void;
  trackEvent(event: UsageEvent): Promise<void>;
  reportError(error: unknown, source: ErrorSource): Promise<void>;
}

export type Report =
  | { kind: 'event'; event: UsageEvent }
  | { kind: 'error'; error: ScrubbedError; source: ErrorSource };

/** Makes one attempt to deliver `report`, and rejects if it fails. */
export type SendReport = (report: Report, installId: string, signal: AbortSignal) => Promise<void>;

/** The id to report under, or null until the user has seen the switch and left it on. */
export function getReportingInstallId(settings: Settings): string | null {
  return settings.hasCompletedFirstLaunch && settings.analyticsEnabled ? settings.installId : null;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, delayMs);
    function finishWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
    signal.addEventListener('abort', finishWait);
    if (signal.aborted) finishWait();
  });
}

/** Applies consent, scrubbing and retries to `sendReport`. Nothing is queued or stored. */
export function createTelemetry(
  sendReport: SendReport,
  retryDelaysMs = RETRY_DELAYS_MS,
): Telemetry {
  let session: { installId: string; controller: AbortController } | null = null;

  async function deliverReport(report: Report): Promise<void> {
    if (!session) return;
    const { installId } = session;
    const { signal } = session.controller;
    for (let retryCount = 0; !signal.aborted; retryCount += 1) {
      try {
        return await sendReport(report, installId, signal);
      } catch {
        if (retryCount === retryDelaysMs.length) return;
        await waitForDelay(retryDelaysMs[retryCount], signal);
      }
    }
  }

  return {
    setInstallId(installId) {
      if (installId === session?.installId) return;
      session?.controller.abort();
      session = installId === null ? null : { installId, controller: new AbortController() };
    },
    trackEvent: (event) => deliverReport({ kind: 'event', event }),
    reportError: (error, source) =>
      deliverReport({ kind: 'error', error: scrubError(error), source }),
  };
}

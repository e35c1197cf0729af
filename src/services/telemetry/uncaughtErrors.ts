import pTimeout from 'p-timeout';

import type { Telemetry } from './telemetry';

/** React Native's own handler ends the app on a fatal error, so the report gets this long first. */
const FATAL_REPORT_TIMEOUT_MS = 1500;

/** Reports each uncaught error and passes it on to the previous handler. Returns the uninstaller. */
export function installUncaughtErrorHandler(telemetry: Telemetry): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const delivery = telemetry.reportError(error, 'uncaught');
    if (!isFatal) return previousHandler(error, isFatal);
    void pTimeout(delivery, { milliseconds: FATAL_REPORT_TIMEOUT_MS, message: false }).then(() =>
      previousHandler(error, isFatal),
    );
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}

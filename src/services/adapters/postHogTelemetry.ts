import { createTelemetry, type Report, type Telemetry } from '@/services/telemetry/telemetry';
import { APP_VERSION } from '@/utils/appVersion';

const CAPTURE_PATH = '/i/v0/e/';
const REQUEST_TIMEOUT_MS = 10_000;

interface PostHogOptions {
  /** The ingestion host, such as `https://eu.i.posthog.com`. */
  endpoint: string | undefined;
  /** The project's public, write-only key. */
  apiKey: string | undefined;
  retryDelaysMs?: number[];
  timeoutMs?: number;
}

/** Errors follow https://posthog.com/docs/error-tracking/installation/manual. */
function convertReport(report: Report): { event: string; properties: object } {
  if (report.kind === 'event') {
    const { name, ...properties } = report.event;
    return { event: name, properties };
  }
  const frames = report.error.frames.map(({ functionName, line, column }) => ({
    platform: 'custom',
    lang: 'javascript',
    function: functionName,
    lineno: line,
    colno: column,
  }));
  const exception = {
    type: report.error.type,
    value: '',
    mechanism: { handled: report.source === 'render', synthetic: false },
    // PostHog lists the outermost call first.
    stacktrace: { type: 'raw', frames: frames.reverse() },
  };
  return { event: '$exception', properties: { $exception_list: [exception] } };
}

async function postJson(
  url: string,
  body: object,
  signal: AbortSignal,
  timeoutMs: number,
): Promise<void> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      credentials: 'omit',
      signal: controller.signal,
    });
    if (!response.ok) throw new Error(`Capture request failed with status ${response.status}`);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}

/** Sends to PostHog's capture API. Without both `endpoint` and `apiKey` it sends nothing. */
export function createPostHogTelemetry({
  endpoint,
  apiKey,
  retryDelaysMs,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: PostHogOptions): Telemetry {
  return createTelemetry(async (report, installId, signal) => {
    if (!endpoint || !apiKey) return;
    const { event, properties } = convertReport(report);
    const body = {
      api_key: apiKey,
      event,
      distinct_id: installId,
      properties: {
        ...properties,
        $app_version: APP_VERSION,
        $geoip_disable: true,
        $process_person_profile: false,
      },
    };
    await postJson(endpoint.replace(/\/$/, '') + CAPTURE_PATH, body, signal, timeoutMs);
  }, retryDelaysMs);
}

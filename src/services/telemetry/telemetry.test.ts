import { createTelemetry } from './telemetry';

const EVENT = { name: 'place_renamed' } as const;

beforeEach(() => {
  jest.useFakeTimers();
});

function createFailingTelemetry() {
  const sendReport = jest.fn().mockRejectedValue(new Error('Offline'));
  return { sendReport, telemetry: createTelemetry(sendReport) };
}

test('an event from before consent is never sent', async () => {
  const { sendReport, telemetry } = createFailingTelemetry();

  void telemetry.trackEvent(EVENT);
  telemetry.setInstallId('install-1');
  await jest.runAllTimersAsync();

  expect(sendReport).not.toHaveBeenCalled();
});

test('a failing send is retried three times by default', async () => {
  const { sendReport, telemetry } = createFailingTelemetry();
  telemetry.setInstallId('install-1');

  void telemetry.trackEvent(EVENT);
  await jest.runAllTimersAsync();

  expect(sendReport).toHaveBeenCalledTimes(4);
});

test('a cancelled retry stays cancelled when reporting is turned on again', async () => {
  const { sendReport, telemetry } = createFailingTelemetry();
  telemetry.setInstallId('install-1');
  void telemetry.trackEvent(EVENT);
  await jest.advanceTimersByTimeAsync(0);

  telemetry.setInstallId(null);
  telemetry.setInstallId('install-1');
  await jest.runAllTimersAsync();

  expect(sendReport).toHaveBeenCalledTimes(1);
});

test('setting the same install id again keeps pending retries', async () => {
  const { sendReport, telemetry } = createFailingTelemetry();
  telemetry.setInstallId('install-1');
  void telemetry.trackEvent(EVENT);

  telemetry.setInstallId('install-1');
  await jest.runAllTimersAsync();

  expect(sendReport).toHaveBeenCalledTimes(4);
});

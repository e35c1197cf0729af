import { createClockStore } from './clockStore';

function createTicker() {
  jest.useFakeTimers({ now: Date.parse('2027-08-02T08:00:30Z') });
  const appLifecycle = { subscribeToForeground: jest.fn(() => jest.fn()) };
  const store = createClockStore({ appLifecycle, clock: { getTimeMs: () => Date.now() } });
  return { ticker: store.getTicker(60_000), appLifecycle };
}

afterEach(() => jest.useRealTimers());

it('ticks at the next whole multiple of the interval', () => {
  const { ticker } = createTicker();
  const listener = jest.fn();
  ticker.subscribe(listener);
  jest.advanceTimersByTime(30_000);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('runs one timer for several subscribers', () => {
  const { ticker } = createTicker();
  ticker.subscribe(jest.fn());
  ticker.subscribe(jest.fn());
  expect(jest.getTimerCount()).toBe(1);
});

it('stops its timer after the last unsubscription', () => {
  createTicker().ticker.subscribe(jest.fn())();
  expect(jest.getTimerCount()).toBe(0);
});

it('ticks on a foreground event', () => {
  const { ticker, appLifecycle } = createTicker();
  const listener = jest.fn();
  ticker.subscribe(listener);
  appLifecycle.subscribeToForeground.mock.calls[0][0]();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('reads the present interval without a subscriber', () => {
  const { ticker } = createTicker();
  jest.advanceTimersByTime(120_000);
  expect(ticker.getState()).toBe(Date.parse('2027-08-02T08:02:30Z'));
});

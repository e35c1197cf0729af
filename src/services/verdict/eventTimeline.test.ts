import {
  buildTimelineStops,
  findAdjacentFraction,
  getInitialFraction,
  resolveTimelinePosition,
} from './eventTimeline';

const events = [
  { name: 'c1', timeMs: 0 },
  { name: 'max', timeMs: 1000 },
  { name: 'sunset', timeMs: 1200 },
];
const stops = buildTimelineStops(events, null);

test('a position near an event snaps to it', () => {
  expect(resolveTimelinePosition(stops, 0.52)).toMatchObject({ fraction: 0.5, timeMs: 1000 });
});

test('a position between events interpolates the time', () => {
  expect(resolveTimelinePosition(stops, 0.75)).toMatchObject({ timeMs: 1100, event: null });
});

test('a central phase of seconds gets a usable share of the slider', () => {
  const totalEvents = [0, 3_600_000, 3_605_000, 3_610_000, 7_200_000].map((timeMs) => ({ timeMs }));
  const [, start, , end] = buildTimelineStops(totalEvents, {
    startMs: 3_600_000,
    endMs: 3_610_000,
  });
  expect(end.fraction - start.fraction).toBeGreaterThan(0.2);
});

test('a step moves to the adjacent event', () => {
  expect(findAdjacentFraction(stops, 0.75, -1)).toBe(0.5);
});

test('a step beyond the last event stays there', () => {
  expect(findAdjacentFraction(stops, 1, 1)).toBe(1);
});

test('the slider starts before a peak at sunset, while the disc is in sight', () => {
  expect(resolveTimelinePosition(stops, getInitialFraction(stops, events[2])).timeMs).toBeLessThan(
    1200,
  );
});

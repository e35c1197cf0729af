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
const stops = buildTimelineStops(events, null, []);

test('a position near an event snaps to it', () => {
  expect(resolveTimelinePosition(stops, 0.51)).toMatchObject({ fraction: 0.5, timeMs: 1000 });
});

test('a position between events interpolates the time', () => {
  expect(resolveTimelinePosition(stops, 0.75)).toMatchObject({
    timeMs: expect.closeTo(1100),
    event: null,
  });
});

test('a central phase of seconds gets a usable share of the slider', () => {
  const totalEvents = [0, 3_600_000, 3_605_000, 3_610_000, 7_200_000].map((timeMs) => ({ timeMs }));
  const [, start, , end] = buildTimelineStops(
    totalEvents,
    {
      startMs: 3_600_000,
      endMs: 3_610_000,
    },
    [],
  );
  expect(end.fraction - start.fraction).toBeGreaterThan(0.15);
});

test('a step moves to the adjacent event', () => {
  expect(findAdjacentFraction(stops, 0.75, -1)).toBe(0.5);
});

test('a step from the last event keeps the position', () => {
  expect(findAdjacentFraction(stops, 1, 1)).toBe(1);
});

test('the slider starts before a peak at sunset, while the disc is above the horizon', () => {
  expect(resolveTimelinePosition(stops, getInitialFraction(stops, events[2])).timeMs).toBeLessThan(
    1200,
  );
});

describe('with Baily’s beads', () => {
  const totalEvents = [0, 3600, 3700, 3800, 7200].map((timeS) => ({ timeMs: timeS * 1000 }));
  const beadStops = buildTimelineStops(totalEvents, { startMs: 3_600_000, endMs: 3_800_000 }, [
    { startMs: 3_587_000, endMs: 3_613_000 },
    { startMs: 3_787_000, endMs: 3_813_000 },
  ]);

  test('a slider 280 points wide reaches each second around C2', () => {
    const timesS = Array.from({ length: 281 }, (_, x) =>
      Math.round(resolveTimelinePosition(beadStops, x / 280).timeMs / 1000),
    );

    expect(timesS).toEqual(expect.arrayContaining(Array.from({ length: 27 }, (_, i) => 3587 + i)));
  });

  test('a step skips the ends of a bead interval', () => {
    const fraction = findAdjacentFraction(beadStops, 0, 1);

    expect(resolveTimelinePosition(beadStops, fraction).timeMs).toBe(3_600_000);
  });
});

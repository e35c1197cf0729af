/** The least zoom at which each renderer draws a path layer. */
export const MIN_ZOOM_BY_LAYER = {
  limitStrip: 8,
  /** Below it the skyline is drawn from its overview tiles. */
  skylineDetail: 7,
  skyline: 3,
  bandCore: 3,
  durationContour: 4,
  /** Further out, the band is too narrow for a line between its limits. */
  centreLine: 2.2,
  lineLabel: 2.2,
};

/** From each `minZoom` on, time marks are drawn at multiples of `intervalMinutes`. */
export const TIME_MARK_STEPS = [
  { minZoom: 0, intervalMinutes: 30 },
  { minZoom: 2.5, intervalMinutes: 10 },
  { minZoom: 4, intervalMinutes: 5 },
  { minZoom: 6, intervalMinutes: 1 },
];

export function getTimeMarkIntervalMinutes(zoom: number): number {
  return TIME_MARK_STEPS.reduce((current, step) => (zoom >= step.minZoom ? step : current))
    .intervalMinutes;
}

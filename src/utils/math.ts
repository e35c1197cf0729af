export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Linear interpolation: `start` at fraction 0 and `end` at fraction 1. */
export function interpolateLinear(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

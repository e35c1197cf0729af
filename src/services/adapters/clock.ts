export interface Clock {
  /** Wall-clock time in UTC epoch milliseconds. */
  getTimeMs(): number;
}

export const systemClock: Clock = { getTimeMs: () => Date.now() };

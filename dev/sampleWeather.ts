import type { ForecastHour } from '@/db/forecastSnapshots';
import type {
  CloudPercentByHour,
  ForecastRequest,
  HistoryRequest,
} from '@/services/adapters/forecastClient';
import type { RoundedPoint } from '@/services/forecast/roundedPoint';
import { MS_PER_DAY, MS_PER_HOUR } from '@/utils/time';

/** Total, low, mid and high cloud in percent: morning stratus clears, then a front arrives. */
const SAMPLE_CLOUD_CYCLE = [
  [14, 6, 2, 10],
  [10, 2, 0, 9],
  [8, 0, 0, 8],
  [12, 0, 2, 11],
  [27, 0, 4, 25],
  [55, 2, 6, 52],
  [74, 18, 35, 60],
  [96, 82, 54, 41],
  [85, 79, 21, 18],
  [62, 58, 8, 12],
  [48, 44, 6, 10],
  [30, 24, 4, 12],
];

/** The weather depends on the point, so that places differ but never change. */
function getPointSeed({ latitude, longitude }: RoundedPoint): number {
  return Math.round(Math.abs(latitude * 10) + Math.abs(longitude * 90));
}

/** A repeatable pseudo-random number in the range [0, 1). */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

export function createSampleForecasts(request: ForecastRequest): ForecastHour[][] {
  return request.points.map((point) => {
    const hours: ForecastHour[] = [];
    for (let timeMs = request.firstHourMs; timeMs <= request.lastHourMs; timeMs += MS_PER_HOUR) {
      const cycleIndex =
        (timeMs / MS_PER_HOUR + getPointSeed(point) + 7) % SAMPLE_CLOUD_CYCLE.length;
      const [totalPercent, lowPercent, midPercent, highPercent] = SAMPLE_CLOUD_CYCLE[cycleIndex];
      hours.push({ timeMs, totalPercent, lowPercent, midPercent, highPercent });
    }
    return hours;
  });
}

/** Between 65% and 85% of the days are clear in summer, and 25 points fewer in winter. */
export function createSampleHistory({ point, dateRanges }: HistoryRequest): CloudPercentByHour {
  const seed = getPointSeed(point);
  const isWinter = [0, 1, 11].includes(new Date(dateRanges[0].startDate).getUTCMonth());
  const clearFraction = (isWinter ? 0.4 : 0.65) + 0.2 * getNoise(seed);
  const percentByHour: CloudPercentByHour = new Map();
  for (const { startDate, endDate } of dateRanges) {
    const endMs = Date.parse(endDate) + MS_PER_DAY;
    for (let timeMs = Date.parse(startDate); timeMs < endMs; timeMs += MS_PER_HOUR) {
      const noise = getNoise(seed + Math.floor(timeMs / MS_PER_DAY));
      const cloudiness = (noise - clearFraction) / (1 - clearFraction);
      percentByHour.set(timeMs, cloudiness < 0 ? 0 : Math.round(30 + 70 * cloudiness));
    }
  }
  return percentByHour;
}

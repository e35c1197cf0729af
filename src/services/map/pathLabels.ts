import type { PathFeatureProperties } from '@/db/eclipsePaths';
import type { Formatter } from '@/services/i18n/formatter';
import { SECONDS_PER_MINUTE } from '@/utils/time';

/** "2 min", "1 min 30 s", "30 s". */
function formatContourDuration(format: Formatter, durationS: number): string {
  return durationS % SECONDS_PER_MINUTE === 0
    ? `${durationS / SECONDS_PER_MINUTE} min`
    : format.formatDuration(durationS);
}

/** The text that a map writes beside a path feature; null for the band, which has none. */
export function formatPathLabel(
  format: Formatter,
  properties: PathFeatureProperties,
  utcOffsetMinutes: number,
): string | null {
  switch (properties.kind) {
    case 'pathPolygon':
      return null;
    case 'centreLine':
    case 'northLimit':
    case 'southLimit':
    case 'limitStrip':
      return format.t(`map.line.${properties.kind}`);
    case 'durationContour':
      return formatContourDuration(format, properties.durationS);
    case 'obscurationContour':
      return format.formatPercent(properties.obscurationPercent, 0);
    case 'timeMark':
      return format.formatShortTime(properties.timeMs, utcOffsetMinutes);
  }
}

import type { Formatter } from '@/services/i18n/formatter';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import type { VisibleEvent } from '@/services/verdict/types';

import { classifyAltitude, computeFistCount } from './sunTarget';

export interface AltitudeAdvice {
  title: string;
  message: string | null;
  isWarning: boolean;
}

/** The summary's view of the eclipse where it has one, else a remark on the altitude of `target`. */
export function formatAltitudeAdvice(
  format: Formatter,
  summary: LocationSummary,
  { altitudeDeg, azimuthDeg }: VisibleEvent,
): AltitudeAdvice {
  const { t } = format;
  const { view } = formatLocationSummary(format, summary);
  if (view) return { title: view.title, message: view.message, isWarning: true };
  if (summary.view === 'clear') {
    const message = t('compass.clearView');
    return { title: t('summary.view.label.clear'), message, isWarning: false };
  }

  const altitudeClass = classifyAltitude(altitudeDeg);
  if (altitudeClass === 'medium') {
    const title = t('compass.fists', { count: computeFistCount(altitudeDeg) });
    return { title, message: null, isWarning: false };
  }
  return {
    title: t(`compass.altitude.${altitudeClass}.title`),
    message: t(`compass.altitude.${altitudeClass}.message`, {
      direction: format.formatDirection(azimuthDeg),
    }),
    isWarning: altitudeClass === 'low',
  };
}

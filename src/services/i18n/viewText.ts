import type { LocationSummary } from '@/services/verdict/locationSummary';

import type { Formatter } from './formatter';
import { preventLineBreaks } from './labels';

/** What the terrain does, or may do, to the view. */
export interface ViewWarning {
  title: string;
  message: string;
  /** Two or three words, for a table cell. */
  label: string;
}

/** Null for a high Sun and for a clear view. */
export function formatViewWarning(format: Formatter, summary: LocationSummary): ViewWarning | null {
  const { t } = format;
  const { view, circumstances } = summary;
  if (view === null || view === 'clear' || !circumstances.visible) return null;
  const { peak } = circumstances.visible;
  return {
    title: t(`summary.view.title.${view}`),
    label: t(`summary.view.label.${view}`),
    message: t(peak.altitudeDeg < 0.05 ? 'summary.view.sunOnHorizon' : 'summary.view.lowSun', {
      altitude: preventLineBreaks(format.formatAltitude(peak.altitudeDeg)),
      direction: format.formatDirection(peak.azimuthDeg),
    }),
  };
}

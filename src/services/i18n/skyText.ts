import { isBead } from '@/services/eclipse/bailysBeads';
import { END_WARNING_LEAD_MS } from '@/services/safety/viewingGrant';
import type { TimelineMoment } from '@/services/stores/skyTimelineStore';
import type { CentralPhaseStep, LimbContact } from '@/services/verdict/centralPhaseSteps';
import type { LimbCorrectedPhase } from '@/services/verdict/limbCorrectedPhase';
import type { SkyScene } from '@/services/verdict/skyScene';
import type { Circumstances, VisibleEvent } from '@/services/verdict/types';
import { memoizePair } from '@/utils/memoizePair';
import { MS_PER_SECOND } from '@/utils/time';

import type { Formatter } from './formatter';
import { formatEventTitle } from './labels';

/** The line under the sky drawing: the event, else the visible beads, else the Sun's position. */
function formatSkyCaption(
  format: Formatter,
  circumstances: Circumstances,
  event: VisibleEvent | null,
  scene: SkyScene,
): string {
  if (event) return formatEventTitle(format, event, circumstances);
  const isSunHidden = scene.horizonY <= -1;
  if (!isSunHidden && scene.sunlightArcs?.some(isBead)) return format.t('sky.beads');
  const altitude = format.formatAltitude(Math.max(0, scene.sky.apparentAltitudeDeg));
  return `${altitude} · ${format.formatCompassPoint(scene.sky.azimuthDeg)}`;
}

export interface SkyReadout {
  time: string;
  caption: string;
}

/** The text under the drawing and the slider's spoken value share one result per moment. */
export const formatSkyReadout = memoizePair(
  (format: Formatter, { circumstances, position, scene }: TimelineMoment): SkyReadout => ({
    time: format.formatTime(position.timeMs, circumstances.utcOffsetMinutes),
    caption: formatSkyCaption(format, circumstances, position.event, scene),
  }),
);

function formatOffset(format: Formatter, { name, offsetS }: LimbContact): string {
  const duration = format.formatDuration(Math.abs(offsetS));
  if (offsetS === 0) return format.t(`sky.steps.${name}.onTime`);
  return format.t(`sky.steps.${name}.${offsetS < 0 ? 'early' : 'late'}`, { duration });
}

/** The line under a step's title. */
export function formatStepDetails(format: Formatter, step: CentralPhaseStep): string {
  switch (step.name) {
    case 'unfilteredStart':
      return format.t('sky.steps.unfilteredStart.details', {
        duration: format.formatDuration(step.durationS),
      });
    case 'unfilteredEnd':
      return format.t('sky.steps.unfilteredEnd.details', {
        duration: format.formatDuration(END_WARNING_LEAD_MS / MS_PER_SECOND),
      });
    default:
      return formatOffset(format, step);
  }
}

/** Says that the real phase is absent or short; null where it is neither. */
export function formatLimbShortfall(format: Formatter, phase: LimbCorrectedPhase): string | null {
  const { type, interval, shortfall } = phase;
  if (!interval) return format.t(`sky.shortfall.absent.${type}`);
  if (!shortfall) return null;
  const duration = format.formatDuration((interval.endMs - interval.startMs) / MS_PER_SECOND);
  return format.t(`sky.shortfall.short.${type}`, { duration });
}

import type { GuideSample } from '../dev/guideSamples';
import { getEclipse } from '@/db/eclipses';
import type { GuideSite } from '@/services/guide/guideSite';
import { computeGuideState, type GuideInputs, type GuideState } from '@/services/guide/guideState';
import { computeViewingConditions } from '@/services/safety/filterInstruction';
import type { Presence } from '@/services/safety/presence';

export function createSampleSite(
  { eclipseId, location }: Pick<GuideSample, 'eclipseId' | 'location'>,
  source: Presence['source'] = 'positionFix',
): GuideSite {
  const eclipse = getEclipse(eclipseId);
  const altitudeM = source === 'positionFix' ? location.elevationM : null;
  const conditions = computeViewingConditions(eclipse, location, source, altitudeM);
  return { eclipse, location, altitudeM, conditions };
}

/** Returns a function that computes the state after `previous`, for a guide without a clock or delivery problem. */
export function createStateGetter({ conditions }: GuideSite) {
  return (
    nowMs: number,
    previous: GuideState | null = null,
    overrides: Partial<GuideInputs> = {},
  ): GuideState =>
    computeGuideState(previous, {
      conditions,
      nowMs,
      grant: previous?.grant ?? null,
      isClockWrong: false,
      canRevoke: true,
      isVerifying: false,
      ...overrides,
    });
}

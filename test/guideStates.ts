import type { GuideSample } from '../dev/guideSamples';
import { getEclipse } from '@/db/eclipses';
import { computeGuideState, type GuideState } from '@/services/guide/guideState';
import {
  computeViewingConditions,
  type InstructionInputs,
} from '@/services/safety/filterInstruction';

/** Returns the guide's state at any instant, by default for a user with a position fix. */
export function createStateGetter({ eclipseId, location }: GuideSample) {
  const conditions = computeViewingConditions(getEclipse(eclipseId), location);
  return (nowMs: number, overrides: Partial<InstructionInputs> = {}): GuideState =>
    computeGuideState({
      conditions,
      presence: { status: 'positionFix' },
      nowMs,
      isGuideReady: true,
      ...overrides,
    });
}

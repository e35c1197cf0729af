import type { VibrationPattern } from '@/services/adapters/haptics';
import { END_WARNING_LEAD_MS } from '@/services/safety/viewingGrant';
import type { CentralPhase, VisibleEclipse } from '@/services/verdict/types';
import { clamp, interpolateLinear } from '@/utils/math';
import { MS_PER_MINUTE, MS_PER_SECOND, type TimeInterval } from '@/utils/time';

export const REHEARSAL_DURATION_MS = 2 * MS_PER_MINUTE;

/** Long enough for the sentence that opens a step. */
const REAL_TIME_STEP_MS = 10 * MS_PER_SECOND;

export type RehearsalStepName =
  | 'intro'
  | 'partial'
  | 'approach'
  | 'unfiltered'
  | 'endWarning'
  | 'filtered'
  | 'annularity'
  | 'peak'
  | 'closing';

/** These play at their true speed; the other steps share the remaining time equally. */
const REAL_TIME_STEPS: RehearsalStepName[] = [
  'intro',
  'approach',
  'endWarning',
  'filtered',
  'peak',
];

export const REHEARSAL_VIBRATIONS: Record<RehearsalStepName, VibrationPattern | null> = {
  intro: null,
  partial: 'approach',
  approach: 'approach',
  unfiltered: 'unfilteredStart',
  endWarning: 'endWarning',
  filtered: 'unfilteredEnd',
  annularity: 'approach',
  peak: 'approach',
  closing: null,
};

export interface RehearsalStep {
  name: RehearsalStepName;
  /** The part of the eclipse that the step shows. */
  eclipseInterval: TimeInterval;
  /** How long the step plays. */
  durationMs: number;
}

export interface RehearsalFrame {
  stepName: RehearsalStepName;
  eclipseTimeMs: number;
}

type StepStart = [name: RehearsalStepName, eclipseTimeMs: number];

function listCentralSteps(
  visible: VisibleEclipse,
  centralPhase: CentralPhase | null,
  interval: TimeInterval | null,
): StepStart[] {
  if (interval) {
    return [
      ['approach', interval.startMs - REAL_TIME_STEP_MS],
      ['unfiltered', interval.startMs],
      ['endWarning', interval.endMs - END_WARNING_LEAD_MS],
      ['filtered', interval.endMs],
      ['closing', interval.endMs + REAL_TIME_STEP_MS],
    ];
  }
  if (centralPhase?.type === 'annular') {
    return [
      ['approach', centralPhase.startMs - REAL_TIME_STEP_MS],
      ['annularity', centralPhase.startMs],
      ['closing', centralPhase.endMs],
    ];
  }
  return [
    ['peak', visible.peak.timeMs - REAL_TIME_STEP_MS],
    ['closing', visible.peak.timeMs],
  ];
}

/** The steps that play `visible` in REHEARSAL_DURATION_MS. Steps below the horizon are omitted. */
export function planRehearsal(
  visible: VisibleEclipse,
  centralPhase: CentralPhase | null,
  unfilteredInterval: TimeInterval | null,
): RehearsalStep[] {
  const stepStarts: StepStart[] = [
    ['intro', visible.interval.startMs - REAL_TIME_STEP_MS],
    ['partial', visible.interval.startMs],
    ...listCentralSteps(visible, centralPhase, unfilteredInterval),
  ];

  const spans: Omit<RehearsalStep, 'durationMs'>[] = [];
  let startMs = stepStarts[0][1];
  stepStarts.forEach(([name], index) => {
    const endMs = stepStarts[index + 1]?.[1] ?? visible.interval.endMs;
    if (endMs <= startMs) return;
    spans.push({ name, eclipseInterval: { startMs, endMs } });
    startMs = endMs;
  });

  const realTimeDurationsMs = spans.map(({ name, eclipseInterval }) =>
    REAL_TIME_STEPS.includes(name) ? eclipseInterval.endMs - eclipseInterval.startMs : null,
  );
  const remainingMs = realTimeDurationsMs.reduce<number>(
    (totalMs, durationMs) => totalMs - (durationMs ?? 0),
    REHEARSAL_DURATION_MS,
  );
  const scaledStepCount = realTimeDurationsMs.filter((durationMs) => durationMs === null).length;
  return spans.map((span, index) => ({
    ...span,
    durationMs: realTimeDurationsMs[index] ?? remainingMs / scaledStepCount,
  }));
}

/** Null once `elapsedMs` is past the last step. */
export function getRehearsalFrame(
  steps: RehearsalStep[],
  elapsedMs: number,
): RehearsalFrame | null {
  let stepStartMs = 0;
  for (const { name, eclipseInterval, durationMs } of steps) {
    if (elapsedMs < stepStartMs + durationMs) {
      const fraction = clamp((elapsedMs - stepStartMs) / durationMs, 0, 1);
      const { startMs, endMs } = eclipseInterval;
      return { stepName: name, eclipseTimeMs: interpolateLinear(startMs, endMs, fraction) };
    }
    stepStartMs += durationMs;
  }
  return null;
}

import type { Formatter } from '@/services/i18n/formatter';

import type { Cue } from './cuePlanner';
import { formatCountdown, formatObservation, formatSpokenDuration } from './guideLabels';
import type { GuideSite } from './guideSite';
import type { GuideState } from './guideState';
import type { Milestone } from './milestones';

export interface CueContext {
  site: GuideSite;
  state: GuideState;
  /** Whether "glasses off" depends on the app staying in the foreground. */
  isForegroundRequired: boolean;
}

function formatAdvice(
  { t }: Formatter,
  { instruction, phase, countdownMilestone }: GuideState,
): string {
  switch (instruction) {
    case 'totality':
    case 'clockWrong':
      return t(`guide.speech.advice.${instruction}`);
    case 'beforeTotality':
    case 'verifying':
      return t('guide.speech.advice.waitForCue');
    case 'unconfirmed':
    case 'fixRequired':
      return phase === 'totality' || countdownMilestone?.kind === 'totalityStart'
        ? t('guide.speech.advice.unconfirmed')
        : t('guide.speech.advice.filtered');
    case 'annular':
    case 'limit':
    case 'mismatch':
    case 'nearLimit':
      return t('guide.speech.advice.noSafeMoment');
    default:
      return t('guide.speech.advice.filtered');
  }
}

function formatStatus(format: Formatter, state: GuideState): string {
  if (!state.countdownMilestone) {
    return format.t(`guide.speech.arrival.${state.phase === 'sunset' ? 'sunset' : 'c4'}`);
  }
  const { sentence } = formatCountdown(format, state.countdownMilestone, state.nowMs);
  return `${formatAdvice(format, state)} ${sentence}.`;
}

function formatApproach(
  format: Formatter,
  { state, isForegroundRequired }: CueContext,
  { kind }: Milestone,
  leadMs: number,
): string {
  const duration = formatSpokenDuration(format, leadMs);
  const sentences = [`${format.t(`guide.countdown.${kind}`)} ${duration}.`];
  if (kind !== 'unfilteredEnd') sentences.push(formatAdvice(format, state));
  if (kind === 'unfilteredStart' && isForegroundRequired) {
    sentences.push(format.t('guide.background.advice'));
  }
  return sentences.join(' ');
}

function formatArrival(format: Formatter, state: GuideState, milestone: Milestone): string {
  if (!('event' in milestone)) return formatStatus(format, state);
  const sentence = format.t(`guide.speech.arrival.${milestone.kind}`);
  return state.countdownMilestone ? `${sentence} ${formatAdvice(format, state)}` : sentence;
}

/** What the voice says for `cue`. Null for an observation with nothing to see. */
export function formatCueSpeech(format: Formatter, cue: Cue, context: CueContext): string | null {
  const { state, site } = context;
  switch (cue.kind) {
    case 'unfilteredStart':
    case 'unfilteredEnd':
      return format.t(`guide.speech.${cue.kind}`);
    case 'endWarning':
      return format.t('guide.speech.endWarning', {
        duration: formatSpokenDuration(format, (state.interval?.endMs ?? 0) - state.nowMs),
      });
    case 'status':
      return formatStatus(format, state);
    case 'approach':
      return formatApproach(format, context, cue.milestone, cue.leadMs);
    case 'arrival':
      return formatArrival(format, state, cue.milestone);
    case 'observation':
      return formatObservation(format, cue.observation, site)?.message ?? null;
  }
}

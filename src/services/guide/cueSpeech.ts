import type { Formatter } from '@/services/i18n/formatter';

import type { Cue } from './cuePlanner';
import { formatCountdown, formatSpokenDuration } from './guideLabels';
import type { GuideState } from './guideState';
import type { Milestone } from './milestones';

function formatAdvice(
  { t }: Formatter,
  { instruction, presence, phase, countdownMilestone }: GuideState,
): string {
  if (presence.status === 'elsewhere') return t('guide.speech.advice.elsewhere');
  switch (instruction.reason) {
    case 'totality':
      return t('guide.speech.advice.totality');
    case 'beforeTotality':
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
  const countdown = formatCountdown(format, state);
  if (!countdown) {
    return format.t(`guide.speech.arrival.${state.phase === 'sunset' ? 'sunset' : 'c4'}`);
  }
  return `${formatAdvice(format, state)} ${countdown.sentence}.`;
}

function formatApproach(
  format: Formatter,
  state: GuideState,
  { kind }: Milestone,
  leadMs: number,
): string {
  const sentence = `${format.t(`guide.countdown.${kind}`)} ${formatSpokenDuration(format, leadMs)}.`;
  return kind === 'unfilteredEnd' ? sentence : `${sentence} ${formatAdvice(format, state)}`;
}

function formatArrival(format: Formatter, state: GuideState, milestone: Milestone): string {
  if (!('event' in milestone)) return formatStatus(format, state);
  const sentence = format.t(`guide.speech.arrival.${milestone.kind}`);
  return state.countdownMilestone ? `${sentence} ${formatAdvice(format, state)}` : sentence;
}

/** What the voice says for `cue`, which was planned for `state`. */
export function formatCueSpeech(
  format: Formatter,
  cue: Cue,
  state: GuideState,
  isReminderMissing: boolean,
): string {
  switch (cue.kind) {
    case 'unfilteredStart':
    case 'unfilteredEnd':
      return format.t(`guide.speech.${cue.kind}`);
    case 'endWarning':
    case 'suspension':
      return format.t(`guide.speech.${cue.kind}`, {
        countdown: formatCountdown(format, state)?.sentence,
      });
    case 'status':
      return formatStatus(format, state);
    case 'approach': {
      const text = formatApproach(format, state, cue.milestone, cue.leadMs);
      return isReminderMissing && cue.milestone.kind === 'unfilteredStart'
        ? `${text} ${format.t('guide.reminder.advice')}`
        : text;
    }
    case 'arrival':
      return formatArrival(format, state, cue.milestone);
  }
}

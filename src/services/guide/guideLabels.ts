import type { Formatter } from '@/services/i18n/formatter';
import { MS_PER_DAY, MS_PER_SECOND } from '@/utils/time';

import { type GuideState, isLivePhase } from './guideState';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

export interface CountdownText {
  /** "Eclipse begins in". */
  label: string;
  /** "2:19". */
  value: string;
  /** "Eclipse begins in 2 minutes 19 seconds", for speech and screen readers. */
  sentence: string;
}

function splitDuration(durationMs: number): Record<'hours' | 'minutes' | 'seconds', number> {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / MS_PER_SECOND));
  return {
    hours: Math.floor(totalSeconds / SECONDS_PER_HOUR),
    minutes: Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: totalSeconds % SECONDS_PER_MINUTE,
  };
}

function formatDayCount({ t }: Formatter, durationMs: number): string {
  return t('guide.duration.days', { count: Math.round(durationMs / MS_PER_DAY) });
}

/** "0:07", "1:02:03", "12 days". It reads 0:00 only once `remainingMs` has elapsed. */
export function formatRemainingTime(format: Formatter, remainingMs: number): string {
  if (remainingMs > MS_PER_DAY) return formatDayCount(format, remainingMs);
  const { hours, minutes, seconds } = splitDuration(remainingMs);
  const [leadingPart, ...otherParts] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [leadingPart, ...otherParts.map((part) => String(part).padStart(2, '0'))].join(':');
}

/** "2 minutes 19 seconds". Seconds are omitted from ten minutes upwards. */
export function formatSpokenDuration(format: Formatter, durationMs: number): string {
  if (durationMs > MS_PER_DAY) return formatDayCount(format, durationMs);
  const counts = splitDuration(durationMs);
  const isShort = counts.hours === 0 && counts.minutes < 10;
  const units = isShort ? (['minutes', 'seconds'] as const) : (['hours', 'minutes'] as const);
  return units
    .filter((unit) => counts[unit] > 0)
    .map((unit) => format.t(`guide.duration.${unit}`, { count: counts[unit] }))
    .join(format.t('guide.duration.separator'));
}

/** Null once no milestone is left. */
export function formatCountdown(
  format: Formatter,
  { countdownMilestone, nowMs }: GuideState,
): CountdownText | null {
  if (!countdownMilestone) return null;
  const remainingMs = countdownMilestone.timeMs - nowMs;
  const label = format.t(`guide.countdown.${countdownMilestone.kind}`);
  return {
    label,
    value: formatRemainingTime(format, remainingMs),
    sentence: `${label} ${formatSpokenDuration(format, remainingMs)}`,
  };
}

/** The words of the real instruction, for every screen that shows it. */
export function formatInstruction(
  { t }: Formatter,
  { instruction, intervalStage, phase }: GuideState,
): { title: string; message: string } {
  if (instruction.viewing === 'unfiltered') {
    return intervalStage === 'ending'
      ? { title: t('guide.instruction.ending'), message: t('guide.reason.ending') }
      : { title: t('guide.instruction.unfiltered'), message: t('guide.reason.totality') };
  }
  return {
    title: t(`guide.instruction.${intervalStage === 'justEnded' ? 'urgent' : 'filtered'}`),
    message: t(`guide.reason.${isLivePhase(phase) ? instruction.reason : 'notLive'}`),
  };
}

import type { Formatter } from '@/services/i18n/formatter';
import type { FilterInstruction } from '@/services/safety/filterInstruction';
import { MS_PER_DAY, MS_PER_SECOND, SECONDS_PER_MINUTE } from '@/utils/time';

import type { GuideSite } from './guideSite';
import type { FilterSignal } from './guideState';
import type { Milestone } from './milestones';
import type { Observation } from './observations';
import { findVisiblePlanets, type VisiblePlanet } from './visiblePlanets';

const SECONDS_PER_HOUR = 60 * SECONDS_PER_MINUTE;
const MAX_MINUTES_WITH_SECONDS = 10;
/** Within a fist's width, the Sun is a better pointer than a compass direction. */
const NEAR_SUN_ELONGATION_DEG = 10;

export interface CountdownText {
  /** "Eclipse begins in". */
  label: string;
  /** "2:19". */
  value: string;
  /** "Eclipse begins in 2 minutes 19 seconds", for speech and screen readers. */
  sentence: string;
}

export interface TitledText {
  title: string;
  message: string;
}

/** The sentence under the signal: the instruction, or why the guide gives none. */
export type InstructionTopic = FilterInstruction | 'notLive' | 'stopped';

function splitDuration(durationMs: number): Record<'hours' | 'minutes' | 'seconds', number> {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / MS_PER_SECOND));
  return {
    hours: Math.floor(totalSeconds / SECONDS_PER_HOUR),
    minutes: Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: totalSeconds % SECONDS_PER_MINUTE,
  };
}

/** "0:07", "24 min", "1 h 02 min". Only short times have a colon, so none reads as a time of day. */
export function formatRemainingTime(format: Formatter, remainingMs: number): string {
  const { t } = format;
  const { hours, minutes, seconds } = splitDuration(remainingMs);
  if (hours > 0) {
    return t('guide.duration.shortHours', { hours, minutes: String(minutes).padStart(2, '0') });
  }
  return minutes < MAX_MINUTES_WITH_SECONDS
    ? format.formatMinutesAndSeconds(minutes * SECONDS_PER_MINUTE + seconds)
    : t('guide.duration.shortMinutes', { minutes });
}

/** "2 minutes 19 seconds". Seconds are omitted from ten minutes upwards. */
export function formatSpokenDuration({ t }: Formatter, durationMs: number): string {
  if (durationMs > MS_PER_DAY) {
    return t('guide.duration.days', { count: Math.round(durationMs / MS_PER_DAY) });
  }
  const counts = splitDuration(durationMs);
  const isShort = counts.hours === 0 && counts.minutes < MAX_MINUTES_WITH_SECONDS;
  const units = isShort ? (['minutes', 'seconds'] as const) : (['hours', 'minutes'] as const);
  return units
    .filter((unit) => counts[unit] > 0)
    .map((unit) => t(`guide.duration.${unit}`, { count: counts[unit] }))
    .join(t('guide.duration.separator'));
}

export function formatCountdown(
  format: Formatter,
  { kind, timeMs }: Pick<Milestone, 'kind' | 'timeMs'>,
  nowMs: number,
): CountdownText {
  const label = format.t(`guide.countdown.${kind}`);
  return {
    label,
    value: formatRemainingTime(format, timeMs - nowMs),
    sentence: `${label} ${formatSpokenDuration(format, timeMs - nowMs)}`,
  };
}

/** The words of the real instruction, for every screen that shows it. */
export function formatInstruction(
  { t }: Formatter,
  signal: FilterSignal,
  topic: InstructionTopic,
): TitledText {
  return {
    title: t(`guide.instruction.${signal}`),
    message: t(`guide.reason.${signal === 'ending' ? signal : topic}`),
  };
}

/** @param errorMs Positive for a fast clock. */
export function formatClockProblem(format: Formatter, errorMs: number): TitledText {
  const wholeErrorMs = Math.round(Math.abs(errorMs) / MS_PER_SECOND) * MS_PER_SECOND;
  return {
    title: format.t(`guide.clock.${errorMs > 0 ? 'fast' : 'slow'}`, {
      duration: formatSpokenDuration(format, wholeErrorMs),
    }),
    message: format.t('guide.clock.message'),
  };
}

function formatPlanet(format: Formatter, planet: VisiblePlanet): string {
  const name = format.t(`guide.planet.${planet.name}`);
  if (planet.elongationDeg <= NEAR_SUN_ELONGATION_DEG) {
    return format.t('guide.observation.planets.nearSun', { planet: name });
  }
  return format.t('guide.observation.planets.direction', {
    planet: name,
    direction: format.formatDirection(planet.azimuthDeg),
    altitude: Math.round(planet.altitudeDeg),
  });
}

/** Null for `planets` when none is above the horizon. */
export function formatObservation(
  format: Formatter,
  observation: Observation,
  { eclipse, location, conditions }: GuideSite,
): TitledText | null {
  const title = format.t(`guide.observation.${observation}.title`);
  if (observation !== 'planets') {
    return { title, message: format.t(`guide.observation.${observation}.message`) };
  }
  const { timeMs } = conditions.circumstances.visible?.peak ?? eclipse.greatest;
  const planets = findVisiblePlanets(eclipse, location, timeMs);
  if (planets.length === 0) return null;
  return { title, message: planets.map((planet) => formatPlanet(format, planet)).join(' ') };
}

import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';

import { LOW_SUN_ALTITUDE_DEG } from '@/services/verdict/verdictRules';
import { type GeoPoint, normalizeDegrees } from '@/utils/geodesy';
import type { Language } from '@/utils/language';
import { MS_PER_MINUTE, MS_PER_SECOND, SECONDS_PER_MINUTE } from '@/utils/time';

import { getTranslator } from './i18n';

const DATE_LOCALES = { en: enGB, es, fr };

export type DateStyle = 'short' | 'medium' | 'long' | 'day' | 'dayLong';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Rounded to the second. It uses no `Date`, so the phone's time zone cannot affect it. */
function getTimeOfDay(
  timeMs: number,
  utcOffsetMinutes: number,
): { hours: number; minutes: number; seconds: number } {
  const epochSeconds = Math.round(timeMs / MS_PER_SECOND);
  const localMinutes = Math.floor(epochSeconds / SECONDS_PER_MINUTE) + utcOffsetMinutes;
  return {
    hours: Math.floor(localMinutes / 60) % 24,
    minutes: localMinutes % 60,
    seconds: epochSeconds % SECONDS_PER_MINUTE,
  };
}

/** `names` divide the circle evenly, clockwise from north. */
function selectDirectionName(names: string[], azimuthDeg: number): string {
  return names[Math.round((normalizeDegrees(azimuthDeg) / 360) * names.length) % names.length];
}

function getAngleDigitCount(altitudeDeg: number): number {
  return altitudeDeg < LOW_SUN_ALTITUDE_DEG ? 1 : 0;
}

/** Writes numbers, times and directions in one language, whatever the phone's own time zone. */
export class Formatter {
  readonly t: TFunction;
  private readonly compassPoints: string[];
  private readonly decimalSeparator: string;

  constructor(
    readonly language: Language,
    readonly use24h: boolean,
  ) {
    this.t = getTranslator(language);
    this.compassPoints = this.t('common.compassPoints').split(' ');
    this.decimalSeparator = this.t('common.decimalSeparator');
  }

  formatNumber(value: number, fractionDigits = 0): string {
    return value.toFixed(fractionDigits).replace('.', this.decimalSeparator);
  }

  /** "86.3%"; 100 has no decimals. */
  formatPercent(percent: number, fractionDigits = 1): string {
    const value = this.formatNumber(percent, percent === 100 ? 0 : fractionDigits);
    return this.t('common.percent', { value });
  }

  /** "86.3%". An obscuration is rounded down, so 0 stands for a trace: "<0.1%". */
  formatObscuration(percent: number): string {
    return percent > 0
      ? this.formatPercent(percent)
      : this.t('common.lessThan', { value: this.formatPercent(0.1) });
  }

  /** "10:45:26", rounded to the nearest second. */
  formatTime(timeMs: number, utcOffsetMinutes: number): string {
    const { hours, minutes, seconds } = getTimeOfDay(timeMs, utcOffsetMinutes);
    return this.formatClock(hours, `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`);
  }

  /** "10:45": the minute that `formatTime` shows. */
  formatShortTime(timeMs: number, utcOffsetMinutes: number): string {
    const { hours, minutes } = getTimeOfDay(timeMs, utcOffsetMinutes);
    return this.formatClock(hours, padTwoDigits(minutes));
  }

  formatDate(timeMs: number, utcOffsetMinutes: number, style: DateStyle): string {
    const date = new Date(timeMs + utcOffsetMinutes * MS_PER_MINUTE);
    // date-fns reads a date in the phone's zone, where every calendar day has a noon.
    const noon = new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
    const pattern = this.t(`common.datePattern.${style}`);
    return format(noon, pattern, { locale: DATE_LOCALES[this.language] });
  }

  /** The catalogue (UTC) date. Beside a place, use `formatLocalEclipseDate`. */
  formatEclipseDate(eclipseId: string, style: DateStyle = 'short'): string {
    return this.formatDate(Date.parse(eclipseId), 0, style);
  }

  /** "UTC+2", "UTC−3:30". */
  formatUtcOffset(utcOffsetMinutes: number): string {
    const sign = utcOffsetMinutes < 0 ? '−' : '+';
    const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
    const minutes = Math.abs(utcOffsetMinutes) % 60;
    return `UTC${sign}${hours}${minutes === 0 ? '' : `:${padTwoDigits(minutes)}`}`;
  }

  /** "2 min 05 s", "47 s". */
  formatDuration(durationS: number): string {
    const totalSeconds = Math.round(durationS);
    if (totalSeconds < SECONDS_PER_MINUTE) return `${totalSeconds} s`;
    return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)} min ${padTwoDigits(totalSeconds % SECONDS_PER_MINUTE)} s`;
  }

  /** "4:39", rounded to the second. */
  formatMinutesAndSeconds(durationS: number): string {
    const totalSeconds = Math.round(durationS);
    return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${padTwoDigits(totalSeconds % SECONDS_PER_MINUTE)}`;
  }

  /** "350 m", "4.2 km", "69 km". The sign is dropped. */
  formatDistance(distanceKm: number): string {
    const absoluteKm = Math.abs(distanceKm);
    const metres = Math.round(absoluteKm * 100) * 10;
    if (metres < 1000) return `${metres} m`;
    return `${this.formatNumber(absoluteKm, absoluteKm < 9.95 ? 1 : 0)} km`;
  }

  /** "WSW". */
  formatCompassPoint(azimuthDeg: number): string {
    return selectDirectionName(this.compassPoints, azimuthDeg);
  }

  /** "south-west". */
  formatDirection(azimuthDeg: number): string {
    return selectDirectionName(this.t('common.directions').split('|'), azimuthDeg);
  }

  /** "WSW 245°". */
  formatAzimuth(azimuthDeg: number): string {
    return `${this.formatCompassPoint(azimuthDeg)} ${normalizeDegrees(Math.round(azimuthDeg))}°`;
  }

  /** "E 95°", or "WSW 245.3°" for a low Sun. */
  formatSunAzimuth({
    altitudeDeg,
    azimuthDeg,
  }: {
    altitudeDeg: number;
    azimuthDeg: number;
  }): string {
    if (getAngleDigitCount(altitudeDeg) === 0) return this.formatAzimuth(azimuthDeg);
    return `${this.formatCompassPoint(azimuthDeg)} ${this.formatNumber(azimuthDeg, 1)}°`;
  }

  /** "37", or "1.2" for a low Sun. */
  formatAltitudeNumber(altitudeDeg: number): string {
    return this.formatNumber(altitudeDeg, getAngleDigitCount(altitudeDeg));
  }

  /** "37° high", or "1.2° high" for a low Sun. */
  formatAltitude(altitudeDeg: number): string {
    return this.t('common.altitude', { degrees: this.formatAltitudeNumber(altitudeDeg) });
  }

  /** "36.1375° N, 5.8460° W". */
  formatCoordinates({ latitude, longitude }: GeoPoint, fractionDigits = 4): string {
    const formatAxis = (valueDeg: number, directionDeg: number): string =>
      `${this.formatNumber(Math.abs(valueDeg), fractionDigits)}° ${this.formatCompassPoint(directionDeg)}`;
    return `${formatAxis(latitude, latitude < 0 ? 180 : 0)}, ${formatAxis(longitude, longitude < 0 ? 270 : 90)}`;
  }

  /** `hours` is 0 to 23, and `minutesText` is "45" or "45:26". */
  private formatClock(hours: number, minutesText: string): string {
    if (this.use24h) return `${padTwoDigits(hours)}:${minutesText}`;
    return `${hours % 12 || 12}:${minutesText} ${hours < 12 ? 'AM' : 'PM'}`;
  }
}

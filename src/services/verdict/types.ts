import type { ContactName, LimitSide, LocalEclipseType } from '@/services/eclipse/types';
import type { TimeInterval } from '@/utils/time';

export type Verdict = LocalEclipseType | 'limit';

export type VerdictSource = 'official' | 'computed';

/**
 * How the computation for the exact location differs from its municipality's official verdict:
 * official total or annular with no visible central phase at the location (`locationOutsidePath`), or
 * official partial with one (`locationInsidePath`).
 */
export type VerdictMismatch = 'locationOutsidePath' | 'locationInsidePath';

export type EventName = ContactName | 'sunrise' | 'sunset';

export type PeakMoment = 'max' | 'sunrise' | 'sunset';

/** A contact above the horizon, or a sunrise or sunset during the eclipse. */
export interface VisibleEvent {
  name: EventName;
  timeMs: number;
  /** Apparent altitude for display, never below 0. */
  altitudeDeg: number;
  azimuthDeg: number;
}

/** The part of an eclipse that is above the observer's horizon. */
export interface VisibleEclipse {
  /** From the first visible moment (C1 or sunrise) to the last (C4 or sunset). */
  interval: TimeInterval;
  /** In time order. C2 and C3 appear only where `centralPhase` exists. */
  events: VisibleEvent[];
  /** The deepest visible moment: the maximum, else the sunrise or sunset nearest to it. */
  peak: VisibleEvent;
  /** Contacts that `events` would hold if the Sun were up. */
  belowHorizonContacts: ContactName[];
  endsAtSunset: boolean;
  /** Magnitude at `peak`. */
  magnitude: number;
  /** Obscuration at `peak`, or the official figure, rounded down to one decimal. */
  obscurationPercent: number;
}

/** Totality or annularity, clipped to the horizon. */
export interface CentralPhase extends TimeInterval {
  type: 'total' | 'annular';
  durationS: number;
}

/** What one location sees of one eclipse. */
export interface Circumstances {
  eclipseId: string;
  verdict: Verdict;
  source: VerdictSource;
  mismatch: VerdictMismatch | null;
  /** The computed type if the Earth were transparent. It explains what the horizon hides. */
  geometricType: LocalEclipseType;
  /** Offset of the location's time zone at the time of the eclipse. */
  utcOffsetMinutes: number;
  /** Null exactly when the verdict is `none`. */
  visible: VisibleEclipse | null;
  /** Present only when the verdict is total or annular and the computation agrees. */
  centralPhase: CentralPhase | null;
  /** The computation alone. It explains a mismatch and never decides a filter instruction. */
  computedCentralPhase: CentralPhase | null;
  /**
   * Ground distance to the nearer limit of the visible path, positive inside. Null where there is
   * no visible limit abreast of the location: a partial eclipse, or beyond the ends of the path.
   */
  limit: { side: LimitSide; distanceKm: number; centralType: CentralPhase['type'] } | null;
}

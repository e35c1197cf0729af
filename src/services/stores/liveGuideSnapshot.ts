import type { ObserverLocation } from '@/db/observerLocation';
import type { BackgroundProblem } from '@/services/guide/guideSession';
import type { GuideSite } from '@/services/guide/guideSite';
import type { GuideState } from '@/services/guide/guideState';
import type { ConfirmationStatus } from '@/services/safety/presence';

export interface LiveGuide {
  site: GuideSite;
  /** The location whose title names the site. */
  namingLocation: ObserverLocation;
  state: GuideState;
  confirmationStatus: ConfirmationStatus;
}

/** The result of one tick, which the screens, the voice and the alerts all read. */
export interface LiveGuideSnapshot {
  /** Null when no eclipse is near, or no location is known. */
  guide: LiveGuide | null;
  /** Whether the guide speaks, and keeps the process and the display on. */
  isRunning: boolean;
  isForeground: boolean;
  /** Whether the guide can run anywhere on Earth, so that the user's position matters. */
  isEclipseLive: boolean;
  /** Whether the guide's own notification announces the end of the interval. */
  hasReminder: boolean;
  backgroundProblem: BackgroundProblem | null;
}

export const EMPTY_SNAPSHOT: LiveGuideSnapshot = {
  guide: null,
  isRunning: false,
  isForeground: false,
  isEclipseLive: false,
  hasReminder: false,
  backgroundProblem: null,
};

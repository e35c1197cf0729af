/** The live guide's signals, each distinguishable by touch alone. */
export type VibrationPattern = 'approach' | 'unfilteredStart' | 'endWarning' | 'unfilteredEnd';

export interface Haptics {
  /** A light tick for a selection, a snap or an alignment. */
  playTick(): void;
  /** Confirms a completed action. */
  playConfirmation(): void;
  /** Runs the vibration motor at full strength, replacing any pattern in progress. */
  playVibration(pattern: VibrationPattern): void;
}

export interface Haptics {
  /** A light tick for a selection, a snap or an alignment. */
  playTick(): void;
  /** Confirms a completed action. */
  playConfirmation(): void;
}

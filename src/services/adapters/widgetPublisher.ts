import type { Verdict } from '@/services/verdict/types';

/** What the widget shows, from top to bottom, already translated. */
export interface WidgetContent {
  glyph: Verdict;
  title: string;
  /** The large text. With `countdownEndMs` it is that clock time. */
  value: string;
  /** The time that a live countdown runs to, shown instead of `value` where it can end on time. */
  countdownEndMs?: number;
  caption: string;
  /** Up to three lines. */
  detail: string;
}

/** Shown from `startMs` until the next entry starts. Times are whole epoch milliseconds. */
export interface WidgetEntry extends WidgetContent {
  startMs: number;
}

export interface WidgetPublisher {
  /**
   * For how many days ahead the platform can hold one entry a day. After that the widget shows the
   * eclipse's date, until the final month.
   */
  readonly dailyEntryLimit: number;
  /** Replaces the whole timeline. `entries` is not empty and is in time order. */
  publishTimeline(entries: WidgetEntry[]): Promise<void>;
}

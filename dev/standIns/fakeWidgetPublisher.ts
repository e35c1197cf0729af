import { createStore, type StoreApi } from 'zustand';

import type { WidgetEntry, WidgetPublisher } from '@/services/adapters/widgetPublisher';

export interface FakeWidgetPublisher extends WidgetPublisher {
  /** The timeline that was published last. */
  timeline: StoreApi<WidgetEntry[]>;
}

/** The entry that a home screen shows at `timeMs`. */
export function findWidgetEntry(entries: WidgetEntry[], timeMs: number): WidgetEntry | undefined {
  return entries.findLast(({ startMs }) => startMs <= timeMs) ?? entries[0];
}

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  const timeline = createStore<WidgetEntry[]>(() => []);
  return {
    timeline,
    dailyEntryLimit: Infinity,
    publishTimeline: async (entries) => timeline.setState(entries, true),
  };
}

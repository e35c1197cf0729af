import { getPrimaryPlace } from '@/services/places/savedPlaceRules';
import { buildWidgetTimeline } from '@/services/widget/widgetTimeline';

import type { StoreContext } from './storeContext';
import { startSynchronization, type SynchronizationSources } from './synchronization';

export interface WidgetStore {
  /** Resolves to whether the platform accepted the timeline. After a failure it keeps its own. */
  publishTimeline(): Promise<boolean>;
}

/** Keeps the home screen widget in sync with the primary place and the formatter. */
export function createWidgetStore(
  context: StoreContext,
  sources: SynchronizationSources,
): WidgetStore {
  const { clock, widgetPublisher } = context.services;

  async function publishTimeline(): Promise<boolean> {
    // After a failed read, the primary place or the language may be a default and not the user's.
    if (sources.storage.getState().failedReadCount > 0) return false;
    const entries = buildWidgetTimeline({
      primaryPlace: getPrimaryPlace(sources.userData.getState()),
      format: sources.formatter.getState(),
      nowMs: clock.getTimeMs(),
      dailyEntryLimit: widgetPublisher.dailyEntryLimit,
    });
    return widgetPublisher.publishTimeline(entries).then(
      () => true,
      () => false,
    );
  }

  startSynchronization(
    context,
    sources,
    (userData) => [getPrimaryPlace(userData)],
    publishTimeline,
  );
  return { publishTimeline };
}

import type { WidgetPublisher } from '@/services/adapters/widgetPublisher';

import { buildWidgetTimeline, type WidgetTimelineRequest } from './widgetTimeline';

/** Resolves to whether the platform accepted the timeline. */
export function publishWidget(
  publisher: WidgetPublisher,
  request: Omit<WidgetTimelineRequest, 'dailyEntryLimit'>,
): Promise<boolean> {
  const entries = buildWidgetTimeline({ ...request, dailyEntryLimit: publisher.dailyEntryLimit });
  return publisher.publishTimeline(entries).then(
    () => true,
    () => false,
  );
}

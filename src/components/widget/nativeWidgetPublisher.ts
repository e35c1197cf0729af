import { requireOptionalNativeModule } from 'expo';

import type { WidgetPublisher } from '@/services/adapters/widgetPublisher';

/** The Kotlin module in modules/eclipse-widget. */
interface EclipseWidgetModule {
  publishTimeline(timelineJson: string): Promise<void>;
}

/** Android's publisher; the `.ios.ts` file has the other. Without the module it does nothing. */
export function createNativeWidgetPublisher(): WidgetPublisher {
  const nativeModule = requireOptionalNativeModule<EclipseWidgetModule>('EclipseWidget');
  return {
    dailyEntryLimit: Infinity,
    publishTimeline: async (entries) => nativeModule?.publishTimeline(JSON.stringify(entries)),
  };
}

import { requireOptionalNativeModule } from 'expo';

import type { WidgetPublisher } from './widgetPublisher';

/** The Kotlin module in modules/eclipse-widget. */
interface EclipseWidgetModule {
  publishTimeline(timelineJson: string): Promise<void>;
}

/** A build can exclude the module, and publishing then has no effect. */
export function createAndroidWidgetPublisher(): WidgetPublisher {
  const nativeModule = requireOptionalNativeModule<EclipseWidgetModule>('EclipseWidget');
  return {
    dailyEntryLimit: Infinity,
    publishTimeline: async (entries) => nativeModule?.publishTimeline(JSON.stringify(entries)),
  };
}

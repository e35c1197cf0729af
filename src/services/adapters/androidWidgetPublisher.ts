import { requireNativeModule } from 'expo';

import type { WidgetPublisher } from './widgetPublisher';

/** The Kotlin module in modules/eclipse-widget. */
interface EclipseWidgetModule {
  publishTimeline(timelineJson: string): Promise<void>;
}

export function createAndroidWidgetPublisher(): WidgetPublisher {
  const nativeModule = requireNativeModule<EclipseWidgetModule>('EclipseWidget');
  return {
    dailyEntryLimit: Infinity,
    publishTimeline: (entries) => nativeModule.publishTimeline(JSON.stringify(entries)),
  };
}

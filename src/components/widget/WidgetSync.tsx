import { useCallback } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useSyncEffect } from '@/hooks/useSyncEffect';
import { usePrimaryPlace } from '@/hooks/useUserData';
import { publishWidget } from '@/services/widget/publishWidget';

/** Keeps the home screen widget in step with the primary place and the language. */
export function WidgetSync(): null {
  const { widgetPublisher, clock } = useServices();
  const primaryPlace = usePrimaryPlace();
  const format = useFormatter();

  useSyncEffect(
    useCallback(
      // After a failure the widget keeps its timeline, and the next foreground event tries again.
      () => publishWidget(widgetPublisher, { primaryPlace, format, nowMs: clock.getTimeMs() }),
      [widgetPublisher, clock, primaryPlace, format],
    ),
  );
  return null;
}

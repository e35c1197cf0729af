import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import type { MapPosition } from '@/hooks/useMapPosition';
import type { MapRenderer } from '@/hooks/useMapRenderer';

import { MapNotice } from './MapNotice';

interface MapStatusNoticeProps {
  position: MapPosition;
  renderer: MapRenderer;
  onLocate(): void;
}

/** One notice at a time: the position request, else the state of the online renderer. */
export function MapStatusNotice({
  position,
  renderer,
  onLocate,
}: MapStatusNoticeProps): ReactElement | null {
  const { t } = useFormatter();
  const { requestStatus } = position;

  if (requestStatus !== 'idle') {
    const isLocating = requestStatus === 'locating';
    return (
      <MapNotice
        title={t(`map.position.${requestStatus}.title`)}
        message={t(`map.position.${requestStatus}.message`)}
        icon={isLocating ? undefined : 'navigate-outline'}
        onRetry={position.canLocate && !isLocating ? onLocate : undefined}
        onDismiss={position.dismissRequest}
      />
    );
  }

  if (renderer.isNoticeDismissed) return null;
  switch (renderer.status) {
    case 'retrying':
      return <MapNotice title={t('map.offline.loading')} onDismiss={renderer.dismissNotice} />;
    case 'offline':
      return (
        <MapNotice
          title={t('map.offline.title')}
          message={t('map.offline.message')}
          icon="cloud-offline-outline"
          onRetry={renderer.retryLoad}
          onDismiss={renderer.dismissNotice}
        />
      );
    default:
      return null;
  }
}

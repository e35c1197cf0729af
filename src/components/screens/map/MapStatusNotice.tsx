import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useFormatter } from '@/hooks/useFormatter';
import type { MapRenderer } from '@/hooks/useMapRenderer';
import { useLocationAccessAction } from '@/hooks/usePosition';
import type { PositionRequest, PositionRequestStatus } from '@/hooks/usePositionRequest';
import { MS_PER_SECOND } from '@/utils/time';

import { MapNotice } from './MapNotice';

const COLLAPSE_DELAY_MS = 5 * MS_PER_SECOND;

interface PositionNoticeProps {
  status: Exclude<PositionRequestStatus, 'idle'>;
  onRetry(): void;
  onDismiss(): void;
}

function PositionNotice({ status, onRetry, onDismiss }: PositionNoticeProps): ReactElement {
  const { t } = useFormatter();
  const accessAction = { ...useLocationAccessAction(), icon: 'settings-outline' } as const;
  const actions = {
    locating: undefined,
    timeout: { icon: 'refresh', label: t('common.retry'), onPress: onRetry },
    serviceOff: accessAction,
    denied: accessAction,
  } as const;
  return (
    <MapNotice
      title={t(`map.position.${status}.title`)}
      message={t(`map.position.${status}.message`)}
      icon={status === 'locating' ? undefined : 'navigate-outline'}
      action={actions[status]}
      onDismiss={onDismiss}
    />
  );
}

/** Collapses to an icon after `COLLAPSE_DELAY_MS`, and expands again when that is pressed. */
function OfflineNotice({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(true);

  useEffect(() => {
    if (!isExpanded) return;
    const timer = setTimeout(() => setIsExpanded(false), COLLAPSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isExpanded]);

  return isExpanded ? (
    <MapNotice
      title={t('map.offline.title')}
      message={t('map.offline.message')}
      icon="cloud-offline-outline"
      action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
      onDismiss={() => setIsExpanded(false)}
    />
  ) : (
    <View style={styles.collapsedNotice}>
      <IconButton
        icon="cloud-offline-outline"
        label={t('map.offline.title')}
        color="textSecondary"
        hasBackground
        onPress={() => setIsExpanded(true)}
      />
    </View>
  );
}

interface MapStatusNoticeProps {
  request: PositionRequest;
  renderer: MapRenderer;
  onLocate(): void;
}

/** The state of the online renderer, and under it that of the position request. */
export function MapStatusNotice({
  request,
  renderer,
  onLocate,
}: MapStatusNoticeProps): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      {renderer.status === 'offline' && <OfflineNotice onRetry={renderer.retryLoad} />}
      {renderer.status === 'retrying' && (
        <MapNotice title={t('map.offline.loading')} onDismiss={renderer.handleError} />
      )}
      {request.status !== 'idle' && (
        <PositionNotice
          status={request.status}
          onRetry={onLocate}
          onDismiss={request.cancelRequest}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ collapsedNotice: { alignSelf: 'flex-end' } });

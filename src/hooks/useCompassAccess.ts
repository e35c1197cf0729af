import { useEffect, useState } from 'react';

import type { HeadingProvider } from '@/services/adapters/headingProvider';
import type { PermissionStatus } from '@/services/adapters/permissionStatus';

import { useServices } from './useServices';

export type CompassAccessStatus = PermissionStatus | 'checking' | 'noSensor';

interface CompassAccess {
  status: CompassAccessStatus;
  requestPermission(): void;
}

async function getAccessStatus(provider: HeadingProvider): Promise<CompassAccessStatus> {
  return (await provider.hasSensors()) ? provider.getPermissionStatus() : 'noSensor';
}

/** Whether the live compass can run. The status follows a change of permission in Settings. */
export function useCompassAccess(): CompassAccess {
  const { headingProvider, appLifecycle } = useServices();
  const [status, setStatus] = useState<CompassAccessStatus>('checking');

  useEffect(() => {
    function refreshStatus(): void {
      getAccessStatus(headingProvider).then(setStatus, () => setStatus('noSensor'));
    }
    refreshStatus();
    return appLifecycle.subscribeToForeground(refreshStatus);
  }, [headingProvider, appLifecycle]);

  function requestPermission(): void {
    headingProvider.requestPermission().then(setStatus, () => setStatus('denied'));
  }

  return { status, requestPermission };
}

import { useCallback, useEffect, useRef, useState } from 'react';

import type { PositionFix } from '@/services/adapters/locationProvider';
import { type PositionFailure, requestPosition } from '@/services/places/requestPosition';

import { useServices } from './useServices';

export type PositionRequestStatus = 'idle' | 'locating' | PositionFailure;

interface PositionRequest {
  status: PositionRequestStatus;
  /** Resolves to null on failure, and when the request was cancelled or superseded. */
  requestFix(): Promise<PositionFix | null>;
  cancelRequest(): void;
}

/** One position fix on demand. The status follows the permission when it changes in Settings. */
export function usePositionRequest(): PositionRequest {
  const { locationProvider, appLifecycle } = useServices();
  const [status, setStatus] = useState<PositionRequestStatus>('idle');
  const latestRequestId = useRef(0);

  const cancelRequest = useCallback(() => {
    latestRequestId.current += 1;
    setStatus((previous) => (previous === 'locating' ? 'idle' : previous));
  }, []);

  useEffect(() => {
    async function refreshPermission(): Promise<void> {
      const isDenied = (await locationProvider.getPermissionStatus()) === 'denied';
      if (isDenied) setStatus('denied');
      else setStatus((previous) => (previous === 'denied' ? 'idle' : previous));
    }
    void refreshPermission();
    const unsubscribe = appLifecycle.subscribeToForeground(refreshPermission);
    return () => {
      unsubscribe();
      cancelRequest();
    };
  }, [locationProvider, appLifecycle, cancelRequest]);

  const requestFix = useCallback(async () => {
    const requestId = (latestRequestId.current += 1);
    setStatus('locating');
    const result = await requestPosition(locationProvider);
    if (requestId !== latestRequestId.current) return null;
    setStatus(result.status === 'located' ? 'idle' : result.status);
    return result.status === 'located' ? result.fix : null;
  }, [locationProvider]);

  return { status, requestFix, cancelRequest };
}

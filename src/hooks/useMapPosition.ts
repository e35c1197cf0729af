import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { PositionFix } from '@/services/adapters/locationProvider';

import { type PositionRequestStatus, usePositionRequest } from './usePositionRequest';
import { useServices } from './useServices';

export interface MapPosition {
  /** The latest fix; null without one or without the permission. */
  fix: PositionFix | null;
  /** False while the permission is denied. */
  canLocate: boolean;
  /** The progress or the failure of the user's last request, until it is dismissed. */
  requestStatus: PositionRequestStatus;
  /** Prompts for the permission if necessary. Resolves to null on failure or cancellation. */
  locateUser(): Promise<PositionFix | null>;
  dismissRequest(): void;
}

/** Follows the phone's position while the screen has focus. Only `locateUser` ever prompts. */
export function useMapPosition(): MapPosition {
  const { locationProvider } = useServices();
  const { status, requestFix, cancelRequest } = usePositionRequest();
  const [fix, setFix] = useState<PositionFix | null>(null);
  const [isRequestShown, setIsRequestShown] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (status !== 'idle') return;
      const pendingWatch = locationProvider
        .getPermissionStatus()
        .then((permission) =>
          permission === 'granted' ? locationProvider.watchFixes(setFix) : null,
        );
      return () => void pendingWatch.then((stopWatch) => stopWatch?.());
    }, [locationProvider, status]),
  );

  async function locateUser(): Promise<PositionFix | null> {
    setIsRequestShown(true);
    const requestedFix = await requestFix();
    if (requestedFix) setFix(requestedFix);
    return requestedFix;
  }

  const dismissRequest = useCallback(() => {
    cancelRequest();
    setIsRequestShown(false);
  }, [cancelRequest]);

  return {
    fix: status === 'denied' ? null : fix,
    canLocate: status !== 'denied',
    requestStatus: isRequestShown ? status : 'idle',
    locateUser,
    dismissRequest,
  };
}

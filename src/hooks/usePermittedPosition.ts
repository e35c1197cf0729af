import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { PositionFix } from '@/services/adapters/locationProvider';

import { useServices } from './useServices';

/** The first position fix, if the location permission is already granted. It never prompts. */
export function usePermittedPosition(): PositionFix | null {
  const { locationProvider } = useServices();
  const [isPermitted, setIsPermitted] = useState(false);
  const [fix, setFix] = useState<PositionFix | null>(null);
  const isAwaitingFix = isPermitted && fix === null;

  useEffect(() => {
    locationProvider.getPermissionStatus().then(
      (status) => setIsPermitted(status === 'granted'),
      () => setIsPermitted(false),
    );
  }, [locationProvider]);

  useFocusEffect(
    useCallback(
      () => (isAwaitingFix ? locationProvider.watchFixes(setFix) : undefined),
      [locationProvider, isAwaitingFix],
    ),
  );

  return fix;
}

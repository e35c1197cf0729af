import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import type { AlertTarget } from '@/services/adapters/alertScheduler';
import type { Route } from '@/services/navigation/routes';
import { computeDistanceKm } from '@/utils/geodesy';

import { useServices } from './useServices';

/**
 * How far from the target each screen's location can be. Covering the guide would hide the instruction,
 * and its location is often the user's position near the saved town.
 */
const MAX_TARGET_DISTANCE_KM = { PlaceDetail: 0, Guide: 25 };

function isShowingTarget(route: Route | undefined, { location, eclipseId }: AlertTarget): boolean {
  if (route?.name !== 'PlaceDetail' && route?.name !== 'Guide') return false;
  return (
    computeDistanceKm(route.params.location, location) <= MAX_TARGET_DISTANCE_KM[route.name] &&
    (route.params.eclipseId ?? eclipseId) === eclipseId
  );
}

/** Opens the place of a tapped notification. Call it inside the container, after the navigator. */
export function useOpenTappedAlert(): void {
  const { alertScheduler } = useServices();
  const container = useContext(NavigationContainerRefContext);

  useEffect(
    () =>
      alertScheduler.subscribeToAlertTaps((target) => {
        if (isShowingTarget(container?.getCurrentRoute() as Route | undefined, target)) return;
        container?.dispatch(StackActions.push('PlaceDetail', target));
      }),
    [alertScheduler, container],
  );
}

import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import type { AlertTarget } from '../../services/alerts/alertScheduler';
import type { Route } from '../navigation/routes';

/** The live guide counts, because covering it during totality would hide the filter instruction. */
function isShowingTarget(route: Route | undefined, { location, eclipseId }: AlertTarget): boolean {
  if (route?.name !== 'PlaceDetail' && route?.name !== 'Guide') return false;
  return (
    route.params.location.latitude === location.latitude &&
    route.params.location.longitude === location.longitude &&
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

import { useState } from 'react';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import {
  fitCamera,
  getPopulatedPathCamera,
  getWholePathCamera,
  MAX_ZOOM,
  REGIONAL_ZOOM,
} from '@/services/map/camera';
import type { MapCamera } from '@/services/map/mapView';
import {
  getPinCamera,
  isPointInView,
  type MapViewport,
  panPointIntoView,
} from '@/services/map/screenFraming';
import { getCircumstances } from '@/services/verdict/circumstances';
import { selectEclipse } from '@/services/verdict/eclipseSchedule';

import { useServices } from './useServices';
import { usePrimaryPlace } from './useUserData';

/** The eclipse, the pin and the camera, which both renderers share. */
export interface MapSelection {
  eclipse: Eclipse;
  pin: ObserverLocation | null;
  camera: MapCamera;
  setCamera(camera: MapCamera): void;
  /** Moves the camera only if the pin would be covered. */
  dropPin(location: ObserverLocation): void;
  /** Pins `location` and centres it, at regional zoom or closer. */
  centrePin(location: ObserverLocation): void;
  removePin(): void;
  /** Keeps the pin if it sees `eclipse`, and reframes. */
  changeEclipse(eclipse: Eclipse): void;
  showWholePath(): void;
}

function frameEclipse(
  eclipse: Eclipse,
  pin: ObserverLocation | null,
  viewport: MapViewport,
): MapCamera {
  return pin
    ? getPinCamera(eclipse, pin, viewport)
    : getPopulatedPathCamera(eclipse, viewport.size, viewport.insets);
}

/** `isOnline` is true while the online renderer, which zooms beyond `MAX_ZOOM`, is shown. */
export function useMapSelection(
  initial: { location?: ObserverLocation; eclipseId?: string },
  viewport: MapViewport,
  isOnline: boolean,
): MapSelection {
  const { clock } = useServices();
  const primaryLocation = usePrimaryPlace()?.location ?? null;
  const [pin, setPin] = useState(initial.location ?? null);
  const [eclipse, setEclipse] = useState(() =>
    selectEclipse(initial.eclipseId, pin ?? primaryLocation, clock.getTimeMs()),
  );
  const [requestedCamera, setCamera] = useState(() => frameEclipse(eclipse, pin, viewport));
  const camera =
    isOnline || requestedCamera.zoom <= MAX_ZOOM
      ? requestedCamera
      : { ...requestedCamera, zoom: MAX_ZOOM };

  // A card or a notice that appears or grows must not cover a pin that was in view.
  const [previousViewport, setPreviousViewport] = useState(viewport);
  if (viewport !== previousViewport) {
    setPreviousViewport(viewport);
    if (pin && isPointInView(pin, camera, previousViewport)) {
      setCamera(panPointIntoView(pin, camera, viewport));
    }
  }

  return {
    eclipse,
    pin,
    camera,
    setCamera,
    dropPin(location) {
      setPin(location);
      setCamera(panPointIntoView(location, camera, viewport));
    },
    centrePin(location) {
      setPin(location);
      setCamera(({ zoom }) =>
        fitCamera([location], viewport.size, viewport.insets, Math.max(zoom, REGIONAL_ZOOM)),
      );
    },
    removePin: () => setPin(null),
    changeEclipse(nextEclipse) {
      if (nextEclipse.id === eclipse.id) return;
      const nextPin = pin && getCircumstances(nextEclipse, pin).visible ? pin : null;
      setEclipse(nextEclipse);
      setPin(nextPin);
      setCamera(frameEclipse(nextEclipse, nextPin, viewport));
    },
    showWholePath: () => setCamera(getWholePathCamera(eclipse, viewport.size, viewport.insets)),
  };
}

import { useState } from 'react';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { fitCamera, getWholePathCamera, MAX_ZOOM, REGIONAL_ZOOM } from '@/services/map/camera';
import { selectCircleRadiusM } from '@/services/map/mapContent';
import type { MapCamera } from '@/services/map/mapView';
import {
  getOpeningCamera,
  getPinCamera,
  isPointInView,
  type MapViewport,
  panPointIntoView,
} from '@/services/map/screenFraming';
import { getCircumstances } from '@/services/verdict/circumstances';
import { selectEclipse } from '@/services/verdict/eclipseSchedule';
import { computeDistanceKm } from '@/utils/geodesy';

import { useServices } from './useServices';
import { usePrimaryPlace } from './useUserData';

/** The 3 km circle of an approximate position then has a radius of about 30 points. */
const CIRCLE_ZOOM = 9.3;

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
  /** Keeps the pin, and frames it if it sees `eclipse`. */
  changeEclipse(eclipse: Eclipse): void;
  showWholePath(): void;
}

/** The online renderer reports a camera that differs slightly from the one that it was given. */
function isSimilarCamera(first: MapCamera, second: MapCamera): boolean {
  return Math.abs(first.zoom - second.zoom) < 0.01 && computeDistanceKm(first, second) < 1;
}

/**
 * A new `params.location`, such as a search result, becomes the pin. `isOnline` is true while the
 * online renderer, which zooms beyond `MAX_ZOOM`, is shown.
 */
export function useMapSelection(
  params: { location?: ObserverLocation; eclipseId?: string },
  viewport: MapViewport,
  isOnline: boolean,
): MapSelection {
  const { clock } = useServices();
  const primaryLocation = usePrimaryPlace()?.location ?? null;
  const [pin, setPin] = useState(params.location ?? null);
  const [eclipse, setEclipse] = useState(() =>
    selectEclipse(params.eclipseId, pin ?? primaryLocation, clock.getTimeMs()),
  );
  const [requestedCamera, setCamera] = useState(() =>
    pin
      ? getPinCamera(eclipse, pin, viewport)
      : getOpeningCamera(eclipse, primaryLocation, viewport),
  );
  const [wholePathCamera, setWholePathCamera] = useState<MapCamera | null>(null);
  const camera =
    isOnline || requestedCamera.zoom <= MAX_ZOOM
      ? requestedCamera
      : { ...requestedCamera, zoom: MAX_ZOOM };

  function showWholePath(): void {
    const nextCamera = getWholePathCamera(eclipse, viewport.size, viewport.insets);
    setWholePathCamera(nextCamera);
    setCamera(nextCamera);
  }

  // A panel that appears or grows must not cover the whole path or a pin that was in view.
  const [previousViewport, setPreviousViewport] = useState(viewport);
  if (viewport !== previousViewport) {
    setPreviousViewport(viewport);
    if (wholePathCamera && isSimilarCamera(camera, wholePathCamera)) {
      showWholePath();
    } else if (pin && isPointInView(pin, camera, previousViewport)) {
      setCamera(panPointIntoView(pin, camera, viewport));
    }
  }

  const [previousLocation, setPreviousLocation] = useState(params.location);
  if (params.location && params.location !== previousLocation) {
    setPreviousLocation(params.location);
    setPin(params.location);
    setCamera(getPinCamera(eclipse, params.location, viewport));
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
      const minZoom = selectCircleRadiusM(location.accuracyM) ? CIRCLE_ZOOM : REGIONAL_ZOOM;
      setCamera(({ zoom }) =>
        fitCamera([location], viewport.size, viewport.insets, Math.max(zoom, minZoom)),
      );
    },
    removePin: () => setPin(null),
    changeEclipse(nextEclipse) {
      if (nextEclipse.id === eclipse.id) return;
      setEclipse(nextEclipse);
      setCamera(
        pin && getCircumstances(nextEclipse, pin).visible
          ? getPinCamera(nextEclipse, pin, viewport)
          : getOpeningCamera(nextEclipse, primaryLocation, viewport),
      );
    },
    showWholePath,
  };
}

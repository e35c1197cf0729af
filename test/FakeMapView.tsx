import { act } from '@testing-library/react-native';
import { useEffect } from 'react';
import { View } from 'react-native';

import type { MapCamera, MapView, MapViewProps } from '@/services/map/mapView';
import type { GeoPoint } from '@/utils/geodesy';

/** What the renderer does once it is mounted. `hang` reports neither a load nor an error. */
export type FakeMapBehaviour = 'load' | 'fail' | 'hang';

export interface FakeMap {
  MapView: MapView;
  /** Read on each mount, so a change applies to the next retry. */
  behaviour: FakeMapBehaviour;
  isMounted(): boolean;
  getProps(): MapViewProps;
  emitPress(point: GeoPoint): void;
  emitLongPress(point: GeoPoint): void;
  emitCameraMove(camera: MapCamera): void;
  emitCameraChange(camera: MapCamera): void;
  emitLoad(): void;
  emitError(): void;
}

/** An online renderer for `Services.OnlineMapView` that a test controls. */
export function createFakeMap(behaviour: FakeMapBehaviour = 'load'): FakeMap {
  let mountedProps: MapViewProps | null = null;

  function getProps(): MapViewProps {
    if (!mountedProps) throw new Error('FakeMapView is not mounted');
    return mountedProps;
  }

  function FakeMapView(props: MapViewProps) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);

    useEffect(() => {
      if (fakeMap.behaviour === 'load') getProps().onLoad?.();
      if (fakeMap.behaviour === 'fail') getProps().onError?.();
    }, []);

    return <View testID="fakeMap" />;
  }

  const fakeMap: FakeMap = {
    MapView: FakeMapView,
    behaviour,
    isMounted: () => mountedProps !== null,
    getProps,
    emitPress: (point) => act(() => getProps().onPress(point)),
    emitLongPress: (point) => act(() => getProps().onLongPress(point)),
    emitCameraMove: (camera) => act(() => getProps().onCameraMove?.(camera)),
    emitCameraChange: (camera) => act(() => getProps().onCameraChange(camera)),
    emitLoad: () => act(() => getProps().onLoad?.()),
    emitError: () => act(() => getProps().onError?.()),
  };
  return fakeMap;
}

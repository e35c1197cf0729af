import { fireEvent, screen } from '@testing-library/react-native';

import type { LaunchOptions } from '../dev/launchOptions';
import { OfflineMapView } from '@/components/map/OfflineMapView';
import type { MapViewProps } from '@/services/map/mapView';
import type { RouteParams } from '@/services/navigation/routes';

import { createFakeMap, type FakeMapBehaviour } from './FakeMapView';
import { advanceTime, renderApp } from './renderApp';

/** The frame that the safe-area mock reports. */
export const MAP_SIZE = { width: 320, height: 640 };

/** Opens the Map screen, on 2 August 2027 unless `params` differs, with a fake online renderer. */
export async function renderMapScreen(
  params: RouteParams['Map'] = { eclipseId: '2027-08-02' },
  { behaviour, ...options }: LaunchOptions & { behaviour?: FakeMapBehaviour } = {},
) {
  const map = createFakeMap(behaviour);
  const app = await renderApp(
    { ...options, routes: [{ name: 'Map', params }] },
    { OnlineMapView: map.MapView },
  );
  // The renderers mount once the map's data is loaded.
  await advanceTime();
  return { app, map };
}

/** Null while the online renderer is shown. */
export function queryOfflineMapProps() {
  const offlineMap = screen.UNSAFE_queryByType(OfflineMapView);
  return offlineMap && (offlineMap.props as MapViewProps);
}

export function layOutBottomPanel(height: number) {
  const layout = { x: 0, y: 0, width: MAP_SIZE.width, height };
  fireEvent(screen.getByTestId('mapPanel'), 'layout', { nativeEvent: { layout } });
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PHONE_SIZE, ALL_LAYERS } from '../../../test/mapArbitraries';
import { renderWithStores } from '../../../test/renderWithStores';
import { getEclipse } from '@/db/eclipses';
import { computeShadowOutline } from '@/services/eclipse/shadowOutline';
import type { MapViewProps } from '@/services/map/mapView';
import * as mapFrame from '@/services/map/offline/mapFrame';

import { OfflineMapView } from './OfflineMapView';

const eclipse = getEclipse('2027-08-02');
const STRAIT_CAMERA = { latitude: 36, longitude: -5.4, zoom: 6 };

async function finishAnimations() {
  // A new frame starts its fade only after the animation before it has ended and rendered.
  for (let step = 0; step < 4; step++) await act(() => jest.advanceTimersByTimeAsync(800));
}

async function renderMap() {
  const props: MapViewProps = {
    eclipse,
    utcOffsetMinutes: 120,
    layers: ALL_LAYERS,
    markers: [],
    shadow: null,
    camera: STRAIT_CAMERA,
    coveredInsets: { top: 60, bottom: 60 },
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
  };
  const createElement = (changes: Partial<MapViewProps>) => (
    <GestureHandlerRootView>
      <OfflineMapView {...props} {...changes} />
    </GestureHandlerRootView>
  );
  await renderWithStores(createElement({}));
  fireEvent(screen.getByTestId('offline-map'), 'layout', { nativeEvent: { layout: PHONE_SIZE } });
  await finishAnimations();
  return {
    props,
    async changeProps(changes: Partial<MapViewProps>) {
      screen.rerender(createElement(changes));
      await finishAnimations();
    },
  };
}

function findSvgElements() {
  return screen.root.findAll(({ type }) => String(type).startsWith('RNSVG'));
}

function getLabelTexts() {
  return findSvgElements().flatMap(({ props }) => props.content ?? []);
}

afterEach(() => jest.restoreAllMocks());

describe('OfflineMapView', () => {
  it('draws a dense region with at most 300 SVG elements', async () => {
    await renderMap();
    expect(getLabelTexts()).toContain('Sevilla');
    expect(findSvgElements().length).toBeLessThanOrEqual(300);
  });

  it('replaces its drawing after flying to a new camera', async () => {
    const { changeProps } = await renderMap();
    await changeProps({ camera: { latitude: 25.7, longitude: 32.6, zoom: 7 } });
    expect(getLabelTexts()).toContain('Luxor');
    expect(getLabelTexts()).not.toContain('Sevilla');
  });

  it('does not report a camera that its parent set', async () => {
    const { props, changeProps } = await renderMap();
    await changeProps({ camera: { ...STRAIT_CAMERA, zoom: 7 } });
    expect(props.onCameraChange).not.toHaveBeenCalled();
  });

  it('reports the camera once when a drag ends', async () => {
    const { props } = await renderMap();
    fireGestureHandler(getByGestureTestId('mapPan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: -32_768 / 360 },
      { state: State.END, velocityX: 0, velocityY: 0 },
    ]);
    await finishAnimations();
    expect(jest.mocked(props.onCameraChange).mock.calls).toEqual([
      [{ latitude: expect.closeTo(36), longitude: expect.closeTo(-4.4), zoom: 6 }],
    ]);
  });

  it('draws a shadow without building another frame', async () => {
    const { changeProps } = await renderMap();
    const elementCount = findSvgElements().length;
    const buildMapFrame = jest.spyOn(mapFrame, 'buildMapFrame');
    const umbra = computeShadowOutline(eclipse, Date.parse('2027-08-02T08:47:00Z'), 'umbra');
    await changeProps({ shadow: { umbra, penumbra: null } });
    expect(findSvgElements().length).toBeGreaterThan(elementCount);
    expect(buildMapFrame).not.toHaveBeenCalled();
  });
});

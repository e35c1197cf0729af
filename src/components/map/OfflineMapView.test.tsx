import { act, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ALL_LAYERS, createShadowStore, PHONE_SIZE } from '../../../test/mapArbitraries';
import { renderWithStores } from '../../../test/renderWithStores';
import { getEclipse } from '@/db/eclipses';
import type { MapViewProps } from '@/services/map/mapView';
import * as frameLabels from '@/services/map/offline/frameLabels';
import { computeMapShadow } from '@/services/map/playback';

import { Backdrop } from './offline/Backdrop';
import { FrameLayer } from './offline/FrameLayer';
import { OfflineMapView } from './OfflineMapView';

const eclipse = getEclipse('2027-08-02');
const STRAIT_CAMERA = { latitude: 36, longitude: -5.4, zoom: 6 };

async function finishAnimations() {
  // A new frame starts its fade only after the animation before it has ended and rendered.
  for (let step = 0; step < 4; step++) await act(() => jest.advanceTimersByTimeAsync(800));
}

async function renderMap() {
  const shadowStore = createShadowStore();
  const props: MapViewProps = {
    eclipse,
    utcOffsetMinutes: 120,
    layers: ALL_LAYERS,
    markers: [],
    positionMarker: null,
    sunLine: null,
    shadowStore,
    size: PHONE_SIZE,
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
  await finishAnimations();
  return {
    props,
    shadowStore,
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
  it('draws a dense region with at most 150 SVG elements', async () => {
    await renderMap();
    expect(getLabelTexts()).toContain('Sevilla');
    expect(findSvgElements().length).toBeLessThanOrEqual(150);
  });

  it('replaces its drawing after a transition to a new camera', async () => {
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

  it('accepts a second tap for 300 ms', async () => {
    await renderMap();
    expect(getByGestureTestId('mapDoubleTap').config).toMatchObject({ maxDelayMs: 300 });
  });

  it('draws a shadow without laying out the labels again', async () => {
    const { shadowStore } = await renderMap();
    const elementCount = findSvgElements().length;
    const layOutFrameLabels = jest.spyOn(frameLabels, 'layOutFrameLabels');
    const shadow = computeMapShadow(eclipse, Date.parse('2027-08-02T08:47:00Z'), false);
    act(() => shadowStore.setState(shadow));
    expect(findSvgElements().length).toBeGreaterThan(elementCount);
    expect(layOutFrameLabels).not.toHaveBeenCalled();
  });

  it('moves the position marker without laying out the labels again', async () => {
    const { changeProps } = await renderMap();
    const layOutFrameLabels = jest.spyOn(frameLabels, 'layOutFrameLabels');
    await changeProps({
      positionMarker: { id: 'position', kind: 'position', point: STRAIT_CAMERA },
    });
    expect(screen.getByTestId('map-marker-position')).toBeOnTheScreen();
    expect(layOutFrameLabels).not.toHaveBeenCalled();
  });

  it('mounts no view for a position outside the frame', async () => {
    const { changeProps } = await renderMap();
    await changeProps({
      positionMarker: { id: 'position', kind: 'position', point: { latitude: 48, longitude: 2 } },
    });
    expect(screen.queryByTestId('map-marker-position')).toBeNull();
  });

  it('shows a position outside the frame whose accuracy circle reaches into it', async () => {
    const { changeProps } = await renderMap();
    const point = { latitude: 48, longitude: 2 };
    await changeProps({
      positionMarker: { id: 'position', kind: 'position', point, accuracyM: 1_500_000 },
    });
    expect(screen.getByTestId('map-accuracy-circle')).toBeOnTheScreen();
  });

  it('draws 200 saved places of one verdict as two paths', async () => {
    const { changeProps } = await renderMap();
    const countPaths = () => findSvgElements().filter(({ type }) => type === 'RNSVGPath').length;
    const pathCount = countPaths();
    await changeProps({
      markers: Array.from({ length: 200 }, (_, index) => ({
        id: `place-${index}`,
        kind: 'savedPlace',
        verdict: 'total',
        point: { latitude: 36, longitude: -6 + index / 200 },
      })),
    });
    expect(countPaths() - pathCount).toBe(2);
  });

  it('keeps the backdrop opaque while a new frame fades in', async () => {
    const { changeProps } = await renderMap();
    await changeProps({ camera: { ...STRAIT_CAMERA, zoom: 7 } });
    const layers = screen.UNSAFE_getAllByType(FrameLayer);
    const backdropLayer = layers.find((layer) => layer.findAllByType(Backdrop).length > 0);
    expect(backdropLayer?.props).not.toHaveProperty('onFadeEnd');
  });

  it.each([true, false])(
    'draws skyline images in 2028 only if its layer is on (%s)',
    async (skyline) => {
      const { changeProps } = await renderMap();
      await changeProps({ eclipse: getEclipse('2028-01-26'), layers: { ...ALL_LAYERS, skyline } });
      expect(findSvgElements().some(({ type }) => String(type) === 'RNSVGImage')).toBe(skyline);
    },
  );
});

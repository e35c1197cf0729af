import '@rnmapbox/maps/setup-jest';

import { latest, validate } from '@mapbox/mapbox-gl-style-spec';
import {
  CircleLayer,
  FillLayer,
  ImageSource,
  LineLayer,
  LocationPuck,
  MapView,
  MarkerView,
  RasterLayer,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FeatureCollection } from 'geojson';
import type { ComponentType } from 'react';
import { NativeModules, View } from 'react-native';

import { ALL_LAYERS, createShadowStore, PHONE_SIZE } from '../../../../test/mapArbitraries';
import { advanceTime } from '../../../../test/renderApp';
import { renderWithStores } from '../../../../test/renderWithStores';
import { getEclipse } from '@/db/eclipses';
import { ThemeContext } from '@/hooks/useTheme';
import type { MapViewProps } from '@/services/map/mapView';
import { computeMapShadow } from '@/services/map/playback';
import { darkTheme, lightTheme, type Theme } from '@/services/theme/colors';
import type { Language } from '@/utils/language';

import { createMapboxMapView } from './createMapboxMapView';

const mockWriteFile = jest.fn();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (directory: string, name: string) {
    return { uri: `${directory}/${name}`, write: mockWriteFile };
  },
}));

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
// Both native modules export these event types, which the library's own mock lacks.
Object.assign(RNMBXModule.EventTypes, { MapLoadingError: 'error', CameraChanged: 'camera' });

const eclipse = getEclipse('2027-08-02');
const LAYER_COMPONENTS: Record<string, ComponentType<never>> = {
  fill: FillLayer,
  line: LineLayer,
  circle: CircleLayer,
  symbol: SymbolLayer,
  raster: RasterLayer,
};
const BARCELONA_2028 = {
  eclipse: getEclipse('2028-01-26'),
  camera: { latitude: 41.39, longitude: 2.17, zoom: 12 },
};

interface RenderOptions {
  theme?: Theme;
  language?: Language;
}

async function renderMap(options: RenderOptions = {}) {
  const { theme, language } = options;
  const MapboxMapView = createMapboxMapView('pk.test')!;
  const props = {
    eclipse,
    utcOffsetMinutes: 120,
    layers: ALL_LAYERS,
    markers: [{ id: 'pin', kind: 'pin', point: { latitude: 36, longitude: -5.6 } }],
    positionMarker: null,
    sunLine: null,
    shadowStore: createShadowStore(computeMapShadow(eclipse, eclipse.greatest.timeMs, true)),
    size: PHONE_SIZE,
    camera: { latitude: 36, longitude: -5.6, zoom: 6 },
    coveredInsets: { top: 60, bottom: 200 },
    onCameraChange: jest.fn(),
    onCameraMove: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
  } satisfies MapViewProps;
  const createElement = (changes: Partial<MapViewProps> = {}) => (
    <ThemeContext value={theme ?? darkTheme}>
      <MapboxMapView {...props} {...changes} />
    </ThemeContext>
  );

  await renderWithStores(createElement(), { settings: { language: language ?? 'en' } });
  await advanceTime();
  // Mapbox mounts its native view and its children after the first layout.
  const container = screen.UNSAFE_queryByType(MapView)?.findByType(View);
  if (container) {
    fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  }
  await advanceTime();
  return {
    ...props,
    updateProps: (changes: Partial<MapViewProps>) => screen.rerender(createElement(changes)),
  };
}

function getNativeView() {
  return screen.root.find((node) => String(node.type) === 'RNMBXMapView');
}

/** Sends an event as the native view does, with its payload as JSON text. */
function emitNativeEvent(name: string, payload: object, type?: string) {
  const nativeView = getNativeView();
  act(() => nativeView.props[name]({ nativeEvent: { type, payload: JSON.stringify(payload) } }));
}

function getSource(id: string): FeatureCollection {
  return screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.id === id)?.props.shape;
}

function getLabels(kind: string) {
  return getSource('eclipse-path')
    .features.filter(({ properties }) => properties?.kind === kind)
    .map(({ properties }) => properties?.label);
}

/** The mounted layers in the form of the style specification. */
function getLayerSpecifications() {
  return Object.entries(LAYER_COMPONENTS).flatMap(([type, component]) =>
    screen.UNSAFE_queryAllByType(component).map(({ props }) => {
      const layout: Record<string, unknown> = {};
      const paint: Record<string, unknown> = {};
      for (const [key, value] of Object.entries(props.style)) {
        const name = key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
        (name in latest[`layout_${type}`] ? layout : paint)[name] = value;
      }
      const { id, sourceID: source, filter, minZoomLevel: minzoom, maxZoomLevel: maxzoom } = props;
      return { id, type, source, filter, minzoom, maxzoom, layout, paint };
    }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('configuration', () => {
  it('calls nothing before the map is mounted', () => {
    createMapboxMapView('pk.test');
    expect(RNMBXModule.setAccessToken).not.toHaveBeenCalled();
    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  });

  it.each([undefined, '', ' '])('returns null for accessToken %p', (accessToken) => {
    expect(createMapboxMapView(accessToken)).toBeNull();
  });

  it('waits for the token before it disables telemetry and mounts the map', async () => {
    RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise(() => {}));
    await renderMap();
    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  it('reports an error when the token is rejected', async () => {
    RNMBXModule.setAccessToken.mockRejectedValueOnce(new Error('Invalid token'));
    expect((await renderMap()).onError).toHaveBeenCalledTimes(1);
  });

  it('uses neither telemetry nor the location service of Mapbox', async () => {
    await renderMap();
    expect(RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
    expect(NativeModules.RNMBXLocationModule.start).not.toHaveBeenCalled();
    expect(screen.UNSAFE_queryByType(LocationPuck)).toBeNull();
  });

  it('shows a north-up Mercator map', async () => {
    await renderMap();
    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      projection: 'mercator',
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  it('keeps the logo and the attribution above the covered inset', async () => {
    await renderMap();
    expect(getNativeView().props).toMatchObject({
      logoEnabled: true,
      attributionEnabled: true,
      logoPosition: { bottom: 204 },
      attributionPosition: { bottom: 204 },
    });
  });
});

describe('layers', () => {
  it.each([
    ['dark', darkTheme],
    ['light', lightTheme],
  ])('are valid by the Mapbox style specification in the %s theme', async (_, theme) => {
    const { updateProps } = await renderMap({ theme });
    updateProps(BARCELONA_2028);
    await advanceTime();
    const images = screen
      .UNSAFE_getAllByType(ImageSource)
      .map(({ props: { id, url, coordinates } }) => [id, { type: 'image', url, coordinates }]);
    const sources = screen
      .UNSAFE_getAllByType(ShapeSource)
      .map(({ props }) => [props.id, { type: 'geojson', data: props.shape }]);
    const style = {
      version: 8,
      glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
      sources: Object.fromEntries([...sources, ...images]),
      // The others restyle layers of the base style.
      layers: getLayerSpecifications().filter(({ id }) => id.startsWith('eclipse-')),
    };
    expect(validate(JSON.stringify(style))).toEqual([]);
  });

  it('draw every kind of path and shadow feature', async () => {
    await renderMap();
    const filters = JSON.stringify(getLayerSpecifications().map(({ filter }) => filter));
    const features = [
      ...getSource('eclipse-path').features,
      ...getSource('eclipse-shadow').features,
    ];
    for (const { properties } of features) expect(filters).toContain(`"${properties?.kind}"`);
  });

  it('are labelled in the language of the app', async () => {
    await renderMap({ language: 'es' });
    expect(getLabels('northLimit')).toEqual(['Límite norte']);
    expect(screen.UNSAFE_getByType(MapView).props.localizeLabels).toEqual({ locale: 'es' });
  });

  it('label the time marks in the given offset', async () => {
    const { updateProps } = await renderMap();
    const [firstLabel] = getLabels('timeMark');
    updateProps({ utcOffsetMinutes: 0 });
    expect([firstLabel, getLabels('timeMark')[0]]).toEqual([
      expect.stringMatching(/^10:2\d$/),
      expect.stringMatching(/^08:2\d$/),
    ]);
  });

  it('hide a layer that is switched off, with its labels', async () => {
    const { updateProps, layers } = await renderMap();
    updateProps({ layers: { ...layers, durationContours: false } });
    const hiddenLayers = getLayerSpecifications().filter(
      ({ layout }) => layout.visibility === 'none',
    );
    expect(hiddenLayers.map(({ id }) => id)).toEqual([
      'eclipse-durationContour',
      'eclipse-durationContour-label',
    ]);
  });

  it('fill the band below the water layer of the base style', async () => {
    await renderMap();
    const lowLayers = screen
      .UNSAFE_getAllByType(FillLayer)
      .filter(({ props }) => props.belowLayerID === 'waterway');
    expect(lowLayers.map(({ props }) => props.id)).toEqual(['eclipse-band', 'eclipse-bandCore']);
  });

  it('show the pin as a view with its tip on the point', async () => {
    await renderMap();
    expect(screen.UNSAFE_getByType(MarkerView).props).toMatchObject({
      coordinate: [-5.6, 36],
      anchor: { x: 0.5, y: 1 },
    });
  });

  it('show the skyline tiles in view from files', async () => {
    const { updateProps } = await renderMap();
    updateProps(BARCELONA_2028);
    await advanceTime();
    expect(mockWriteFile.mock.calls).toEqual([
      [expect.stringMatching(/^iVBORw0KGgo/), { encoding: 'base64' }],
    ]);
    expect(screen.UNSAFE_getByType(ImageSource).props).toMatchObject({
      url: expect.stringMatching(/^file:.*-dark\.png$/),
      coordinates: [
        [2, 41.5],
        [3, 41.5],
        [3, 41],
        [2, 41],
      ],
    });
  });

  it('report an error when a skyline tile cannot be written', async () => {
    const { updateProps, onError } = await renderMap();
    mockWriteFile.mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    updateProps(BARCELONA_2028);
    await advanceTime();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('do not serialise the path again when the shadow moves', async () => {
    const { shadowStore } = await renderMap();
    const renderSource = jest.spyOn(ShapeSource.prototype, 'render');
    act(() => shadowStore.setState(null, true));
    expect(renderSource.mock.contexts.map(({ props }) => props.id)).toEqual(['eclipse-shadow']);
    renderSource.mockRestore();
  });
});

describe('events', () => {
  it.each(['onPress', 'onLongPress'] as const)('%s gets a wrapped longitude', async (name) => {
    const props = await renderMap();
    emitNativeEvent(name, { geometry: { type: 'Point', coordinates: [190, -17] } });
    expect(props[name]).toHaveBeenCalledWith({ latitude: -17, longitude: -170 });
  });

  it.each([
    ['onLoad', 'DidFinishLoadingMap'],
    ['onError', 'MapLoadingError'],
  ] as const)('%s is called for %s', async (name, eventType) => {
    const props = await renderMap();
    emitNativeEvent('onMapChange', {}, RNMBXModule.EventTypes[eventType]);
    expect(props[name]).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  it('starts at the given camera', async () => {
    await renderMap();
    expect(screen.UNSAFE_getByProps({ testID: 'Camera' }).props.defaultStop).toMatchObject({
      centerCoordinate: expect.stringContaining('[-5.6,36]'),
      zoom: 6,
    });
  });

  it('moves to a new camera, within the latitudes of Mapbox', async () => {
    const { updateProps } = await renderMap();
    updateProps({ camera: { latitude: 89, longitude: 10, zoom: 3 } });
    expect(RNMBXCameraModule.updateCameraStop.mock.calls[0][1]).toMatchObject({
      centerCoordinate: expect.stringContaining('[10,85.05]'),
      zoom: 3,
    });
  });

  it('reports only the final camera of a movement', async () => {
    const { onCameraChange } = await renderMap();
    emitNativeEvent('onCameraChanged', { properties: { center: [1, 2], zoom: 3 } });
    emitNativeEvent('onCameraChanged', { properties: { center: [4, 5], zoom: 6 } });
    await advanceTime(150);
    expect(onCameraChange.mock.calls).toEqual([[{ latitude: 5, longitude: 4, zoom: 6 }]]);
  });

  it('reports a moving camera without delay', async () => {
    const { onCameraMove } = await renderMap();
    emitNativeEvent('onCameraChanged', { properties: { center: [1, 2], zoom: 3 } });
    expect(onCameraMove).toHaveBeenCalledWith({ latitude: 2, longitude: 1, zoom: 3 });
  });

  it('does not move to the camera that it reported', async () => {
    const { onCameraChange, updateProps } = await renderMap();
    emitNativeEvent('onCameraChanged', { properties: { center: [4, 5], zoom: 6 } });
    await advanceTime(150);
    updateProps({ camera: onCameraChange.mock.calls[0][0] });
    expect(RNMBXCameraModule.updateCameraStop).not.toHaveBeenCalled();
  });
});

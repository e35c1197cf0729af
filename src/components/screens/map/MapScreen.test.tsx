import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { findLocation } from '../../../../dev/sampleLocations';
import { SAMPLE_POSITIONS } from '../../../../dev/scenario';
import type { FakeMap } from '../../../../test/FakeMapView';
import { NEAR_BARBATE, NORTH_MALAGA } from '../../../../test/locations';
import { advanceTime, pressButton } from '../../../../test/renderApp';
import { layOutBottomPanel, MAP_SIZE, renderMapScreen } from '../../../../test/renderMapScreen';
import { PlaceDetailScreen } from '@/components/screens/placeDetail/PlaceDetailScreen';
import { isPointInView, unprojectFromScreen } from '@/services/map/screenFraming';
import type { GeoPoint } from '@/utils/geodesy';

const eclipseId = '2027-08-02';
const tarifa = findLocation('Tarifa');
const HINT = 'Tap anywhere to see its eclipse';

function findMarker(map: FakeMap, kind: string) {
  return map.getProps().markers.find((marker) => marker.kind === kind);
}

function isInView(map: FakeMap, point: GeoPoint) {
  const { camera, coveredInsets } = map.getProps();
  return isPointInView(point, camera, { size: MAP_SIZE, insets: coveredInsets });
}

function getPlaceDetailParams() {
  return screen.UNSAFE_getByType(PlaceDetailScreen).props.route.params;
}

async function chooseEclipse(date: string) {
  await pressButton(/^Change eclipse/);
  await pressButton(new RegExp(date.replaceAll(' ', '\\s')));
}

describe('opening', () => {
  it('shows the current eclipse and a hint without a saved place', async () => {
    const { map } = await renderMapScreen({});
    expect(map.getProps().eclipse.id).toBe('2027-02-06');
    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  it('shows the next eclipse of the primary place', async () => {
    const { map } = await renderMapScreen({}, { savedPlaces: [{ location: tarifa }] });
    expect(map.getProps().eclipse.id).toBe(eclipseId);
  });

  it('frames the primary place, as the preview on Home does', async () => {
    const luxor = findLocation('Luxor');
    const { map } = await renderMapScreen({}, { savedPlaces: [{ location: luxor }] });
    expect(isInView(map, luxor)).toBe(true);
  });

  it('frames and pins the location that it came from', async () => {
    const luxor = findLocation('Luxor');
    const { map } = await renderMapScreen({ location: luxor });
    expect(isInView(map, luxor)).toBe(true);
    expect(findMarker(map, 'pin')).toMatchObject({ point: luxor, verdict: 'total' });
    expect(screen.getByRole('heading', { name: 'Luxor' })).toBeOnTheScreen();
  });
});

describe('pin', () => {
  it('shows the card on a tap', async () => {
    const { map } = await renderMapScreen();
    map.emitPress(NEAR_BARBATE);
    expect(screen.getByText('Total · 4 min 24 s')).toBeOnTheScreen();
    expect(screen.queryByText(HINT)).toBeNull();
  });

  it('shows both parts of a mismatch and no plain verdict', async () => {
    const { map } = await renderMapScreen();
    map.emitPress(NORTH_MALAGA);
    expect(screen.getByText('Málaga: Total (official)')).toBeOnTheScreen();
    expect(screen.getByText(/outside the path: no totality here/)).toBeOnTheScreen();
    expect(screen.queryByText('Total')).toBeNull();
  });

  it('shows a card where the eclipse is not visible', async () => {
    const { map } = await renderMapScreen();
    map.emitPress({ latitude: -50, longitude: -140 });
    expect(screen.getByText('Not visible')).toBeOnTheScreen();
  });

  it('says when it is at sea', async () => {
    const { map } = await renderMapScreen();
    map.emitPress({ latitude: 36, longitude: -4.5 });
    expect(screen.getByText(/^At sea · /)).toBeOnTheScreen();
  });

  it('is saved from its card', async () => {
    const { map } = await renderMapScreen({ location: tarifa });
    await pressButton(/^Save/);
    await pressButton('Remove the pin');
    expect(findMarker(map, 'savedPlace')?.label).toBe('Tarifa');
  });

  it('has a line towards the Sun', async () => {
    const { map } = await renderMapScreen({ location: tarifa });
    expect(map.getProps().sunLine?.label).toBe('To the Sun, E 95°');
  });

  it('has markers for its destinations', async () => {
    const location = findLocation('Barcelona');
    const { map } = await renderMapScreen({ location, eclipseId: '2028-01-26' });
    expect(findMarker(map, 'destination')?.label).toBe('Open view');
  });

  it('is the result of a search from the map', async () => {
    const { map } = await renderMapScreen();
    await pressButton('Search for a place');
    fireEvent.changeText(screen.UNSAFE_getByType(TextInput), 'Luxor');
    await advanceTime(500);
    fireEvent.press(screen.getAllByRole('button', { name: /^Luxor/ })[0]);
    await advanceTime();
    expect(findMarker(map, 'pin')?.label).toBe('Luxor');
    expect(isInView(map, findLocation('Luxor'))).toBe(true);
  });

  it('is removed with its card', async () => {
    const { map } = await renderMapScreen({ location: tarifa });
    await pressButton('Remove the pin');
    expect(findMarker(map, 'pin')).toBeUndefined();
    expect(screen.queryByRole('button', { name: 'See all times' })).toBeNull();
  });

  it('does not move the camera when the card does not cover it', async () => {
    const { map } = await renderMapScreen();
    const { camera } = map.getProps();
    map.emitPress(unprojectFromScreen({ x: 160, y: 200 }, camera, MAP_SIZE));
    layOutBottomPanel(210);
    expect(map.getProps().camera).toBe(camera);
  });

  it('is moved clear of the card that appears over it', async () => {
    const { map } = await renderMapScreen();
    const point = unprojectFromScreen({ x: 160, y: 560 }, map.getProps().camera, MAP_SIZE);
    map.emitPress(point);
    layOutBottomPanel(260);
    expect(isInView(map, point)).toBe(true);
  });

  it('leads from the card to Place Detail with the eclipse shown', async () => {
    await renderMapScreen({ location: tarifa, eclipseId: '2028-01-26' });
    await pressButton('See all times');
    expect(getPlaceDetailParams()).toEqual({ location: tarifa, eclipseId: '2028-01-26' });
  });

  it('leads from a long-press to Place Detail for those coordinates', async () => {
    const { map } = await renderMapScreen();
    map.emitLongPress(NEAR_BARBATE);
    await advanceTime();
    expect(getPlaceDetailParams()).toMatchObject({ location: NEAR_BARBATE, eclipseId });
  });
});

describe('saved places', () => {
  const savedPlaces = [{ location: findLocation('Cádiz'), label: 'Roof terrace' }];

  it('are markers with their label and verdict', async () => {
    const { map } = await renderMapScreen({}, { savedPlaces });
    expect(findMarker(map, 'savedPlace')).toMatchObject({
      label: 'Roof terrace',
      verdict: 'total',
    });
  });

  it('are pinned by a tap on their marker', async () => {
    const { map } = await renderMapScreen({}, { savedPlaces });
    const { location } = savedPlaces[0];
    map.emitPress({ latitude: location.latitude + 0.02, longitude: location.longitude });
    expect(screen.getByRole('heading', { name: 'Roof terrace' })).toBeOnTheScreen();
    expect(findMarker(map, 'pin')?.point).toEqual(location);
  });

  it('can be switched off', async () => {
    const { map } = await renderMapScreen({}, { savedPlaces });
    await pressButton('Legend and layers');
    fireEvent.press(screen.getByRole('switch', { name: 'Your places' }));
    expect(findMarker(map, 'savedPlace')).toBeUndefined();
  });
});

describe('legend', () => {
  it('renders no string outside a Text, which is an error on a phone', async () => {
    await renderMapScreen();
    await pressButton('Legend and layers');
    const stringParents = screen.root.findAll(({ children }) =>
      children.some((child) => typeof child === 'string'),
    );
    expect(new Set(stringParents.map(({ type }) => type))).toEqual(new Set(['Text']));
  });

  it('switches a layer off', async () => {
    const { map } = await renderMapScreen();
    await pressButton('Legend and layers');
    fireEvent.press(screen.getByRole('switch', { name: 'Duration' }));
    expect(map.getProps().layers).toMatchObject({ durationContours: false, timeMarks: true });
  });

  it('keeps a layer switched off after a restart', async () => {
    const { app, map } = await renderMapScreen({ eclipseId: '2028-01-26' });
    await pressButton('Legend and layers');
    fireEvent.press(screen.getByRole('switch', { name: 'Hills' }));
    await app.restartApp([{ name: 'Map', params: { eclipseId: '2028-01-26' } }]);
    expect(map.getProps().layers.skyline).toBe(false);
  });

  it('shows the key of the skyline layer only while the layer is in view', async () => {
    const { map } = await renderMapScreen({ eclipseId: '2028-01-26' });
    expect(screen.getByText('Ring in view')).toBeOnTheScreen();
    map.emitCameraChange({ latitude: -2, longitude: -60, zoom: 6 });
    expect(screen.queryByText('Ring in view')).toBeNull();
  });

  it('names the offset of the time marks, which is that of the pin', async () => {
    const { map } = await renderMapScreen({ location: findLocation('Luxor') });
    await pressButton('Legend and layers');
    expect(screen.getByText('Maximum, in UTC+3')).toBeOnTheScreen();
    expect(map.getProps().utcOffsetMinutes).toBe(180);
  });

  it('offers no path layers for a partial eclipse', async () => {
    await renderMapScreen({ eclipseId: '2029-01-14' });
    await pressButton('Legend and layers');
    expect(screen.queryByRole('switch', { name: 'Duration' })).toBeNull();
    expect(screen.getByText(/has no path/)).toBeOnTheScreen();
  });
});

describe('framing', () => {
  it('shows the whole path', async () => {
    const { map } = await renderMapScreen({ location: tarifa });
    await pressButton('Show the whole path');
    expect([tarifa, findLocation('Jeddah')].map((point) => isInView(map, point))).toEqual([
      true,
      true,
    ]);
  });

  it('keeps the end of the whole path above a panel that grows', async () => {
    const { map } = await renderMapScreen({ eclipseId: '2026-08-12' });
    await pressButton('Show the whole path');
    layOutBottomPanel(200);
    expect(isInView(map, findLocation('Palma'))).toBe(true);
  });

  it('keeps the offset of its times while the camera moves', async () => {
    const { map } = await renderMapScreen();
    map.emitCameraChange({ latitude: 33, longitude: -6, zoom: 6 });
    expect(map.getProps().utcOffsetMinutes).toBe(120);
  });

  it('keeps a pin that sees the newly chosen eclipse', async () => {
    const { map } = await renderMapScreen({ location: findLocation('Cádiz') });
    await chooseEclipse('26 Jan 2028');
    expect(findMarker(map, 'pin')?.verdict).toBe('annular');
  });

  it('keeps a pin that misses the newly chosen eclipse, and frames the path', async () => {
    const { map } = await renderMapScreen({ location: tarifa });
    await pressButton(/^Change eclipse/);
    await pressButton(/^Not visible/);
    await pressButton(/22\sJul\s2028/);
    expect(findMarker(map, 'pin')?.verdict).toBe('none');
    expect(isInView(map, findLocation('Sydney'))).toBe(true);
  });

  it('updates the scale bar during a gesture', async () => {
    const { map } = await renderMapScreen();
    map.emitCameraMove({ ...NEAR_BARBATE, zoom: 11 });
    expect(screen.getByLabelText('Scale: 2 km. Times in UTC+2')).toBeOnTheScreen();
  });
});

describe('position', () => {
  it('is marked and followed where the permission is granted', async () => {
    const { app, map } = await renderMapScreen();
    await app.changeScenario({ position: SAMPLE_POSITIONS.madrid });
    expect(map.getProps().positionMarker?.point).toMatchObject(SAMPLE_POSITIONS.madrid);
  });

  it('does not request the permission on opening', async () => {
    const scenario = { locationPermission: 'undetermined' } as const;
    const { app } = await renderMapScreen(undefined, { scenario });
    expect(await app.locationProvider.getPermissionStatus()).toBe('undetermined');
  });

  it('is centred and pinned by its button', async () => {
    const position = SAMPLE_POSITIONS.barcelona;
    const { map } = await renderMapScreen(undefined, { scenario: { position } });
    await pressButton('Go to my position');
    expect(isInView(map, position)).toBe(true);
    expect(findMarker(map, 'pin')?.point).toMatchObject(position);
  });

  it('shows the search for a fix', async () => {
    await renderMapScreen(undefined, { scenario: { position: null } });
    await pressButton('Go to my position');
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });

  it('shows the timeout of a search for a fix', async () => {
    await renderMapScreen(undefined, { scenario: { position: null } });
    await pressButton('Go to my position');
    await advanceTime(60_000);
    expect(screen.getByText('No position yet')).toBeOnTheScreen();
  });

  it('is marked as the last known one after a failed request', async () => {
    const { app, map } = await renderMapScreen();
    await advanceTime(1000);
    await app.changeScenario({ isLocationServiceEnabled: false });
    await pressButton('Go to my position');
    expect(map.getProps().positionMarker?.kind).toBe('lastKnownPosition');
  });

  it('offers to turn on a location service that is off', async () => {
    await renderMapScreen(undefined, { scenario: { isLocationServiceEnabled: false } });
    await pressButton('Go to my position');
    expect(screen.getByRole('button', { name: 'Turn on location' })).toBeOnTheScreen();
  });

  it('has no button and no notice while the permission is denied', async () => {
    await renderMapScreen(undefined, { scenario: { locationPermission: 'denied' } });
    expect(screen.queryByRole('button', { name: 'Go to my position' })).toBeNull();
    expect(screen.queryByText('Location is not allowed')).toBeNull();
  });

  it('shows a notice when the permission is denied at the prompt', async () => {
    const scenario = { locationPermission: 'undetermined', promptAnswer: 'denied' } as const;
    await renderMapScreen(undefined, { scenario });
    await pressButton('Go to my position');
    expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
  });
});

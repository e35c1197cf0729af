import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { queryOfflineMapProps, renderMapScreen } from '../../../../test/renderMapScreen';

const NOTICE = 'Map needs a connection';
const CAMERA = { latitude: 25.7, longitude: 32.6, zoom: 9 };
const PIN = expect.objectContaining({ kind: 'pin' });

describe('renderer switch', () => {
  it('shows the offline map without a notice while the online one loads', async () => {
    await renderMapScreen(undefined, { behaviour: 'hang' });
    await advanceTime(7999);
    expect(queryOfflineMapProps()).not.toBeNull();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  it('replaces the offline map once the online one has loaded', async () => {
    await renderMapScreen();
    await advanceTime(8000);
    expect(queryOfflineMapProps()).toBeNull();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  it('keeps the offline map, with a notice, after 8 s without tiles', async () => {
    const { map } = await renderMapScreen(undefined, { behaviour: 'hang' });
    await advanceTime(8000);
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(queryOfflineMapProps()).not.toBeNull();
    expect(map.isMounted()).toBe(false);
  });

  it('shows the notice immediately on a load error', async () => {
    await renderMapScreen(undefined, { behaviour: 'fail' });
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('shows no notice in a build without a token', async () => {
    await renderApp({
      scenario: { connectivity: 'offline' },
      routes: [{ name: 'Map', params: {} }],
    });
    await advanceTime();
    expect(queryOfflineMapProps()).not.toBeNull();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  it('falls back when the phone goes offline after the online map has loaded', async () => {
    const { app } = await renderMapScreen();
    await app.changeScenario({ connectivity: 'offline' });
    expect(queryOfflineMapProps()).not.toBeNull();
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('loads the online map when the connection returns', async () => {
    const { app } = await renderMapScreen(undefined, { scenario: { connectivity: 'offline' } });
    await app.changeScenario({ connectivity: 'online' });
    expect(queryOfflineMapProps()).toBeNull();
  });

  it('ignores a load event that follows an error', async () => {
    const { map } = await renderMapScreen(undefined, { behaviour: 'hang' });
    const { onError, onLoad } = map.getProps();
    act(() => {
      onError?.();
      onLoad?.();
    });
    expect(queryOfflineMapProps()).not.toBeNull();
  });

  it('shows a retry in progress', async () => {
    const { map } = await renderMapScreen(undefined, { behaviour: 'fail' });
    map.behaviour = 'hang';
    await pressButton('Try again');
    expect(screen.getByText('Loading streets…')).toBeOnTheScreen();
  });

  it('shows the online map once a retry has loaded', async () => {
    const { map } = await renderMapScreen(undefined, { behaviour: 'fail' });
    map.behaviour = 'hang';
    await pressButton('Try again');
    map.emitLoad();
    expect(queryOfflineMapProps()).toBeNull();
  });

  it('collapses the notice to an icon after 5 s', async () => {
    await renderMapScreen(undefined, { behaviour: 'fail' });
    await advanceTime(5000);
    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(screen.getByRole('button', { name: NOTICE })).toBeOnTheScreen();
  });

  it('expands a closed notice from its icon', async () => {
    await renderMapScreen(undefined, { behaviour: 'fail' });
    await pressButton('Close');
    await pressButton(NOTICE);
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('offers the retry in the legend', async () => {
    const { map } = await renderMapScreen(undefined, { behaviour: 'fail' });
    map.behaviour = 'hang';
    await pressButton('Legend and layers');
    await pressButton('Load streets');
    expect(screen.getByText('Loading streets…')).toBeOnTheScreen();
  });

  it('carries the camera and the pin from the offline map to the online one', async () => {
    const { map } = await renderMapScreen(undefined, { behaviour: 'hang' });
    act(() => queryOfflineMapProps()?.onCameraChange(CAMERA));
    act(() => queryOfflineMapProps()?.onPress(CAMERA));
    map.emitLoad();
    expect(map.getProps().camera).toBe(CAMERA);
    expect(map.getProps().markers).toContainEqual(PIN);
  });

  it('carries the camera and the pin back when the connection is lost', async () => {
    const { map } = await renderMapScreen();
    map.emitCameraChange(CAMERA);
    map.emitPress(CAMERA);
    map.emitError();
    expect(queryOfflineMapProps()?.camera).toBe(CAMERA);
    expect(queryOfflineMapProps()?.markers).toContainEqual(PIN);
  });

  it('limits a street zoom to what the offline map draws', async () => {
    const { map } = await renderMapScreen();
    map.emitCameraChange({ ...CAMERA, zoom: 15 });
    map.emitError();
    expect(queryOfflineMapProps()?.camera).toEqual({ ...CAMERA, zoom: 11.5 });
  });

  it('does not let the hidden online map move the camera', async () => {
    const { map } = await renderMapScreen(undefined, { behaviour: 'hang' });
    const { camera } = map.getProps();
    map.emitCameraChange(CAMERA);
    expect(queryOfflineMapProps()?.camera).toBe(camera);
  });
});

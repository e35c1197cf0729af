import { act, fireEvent, screen } from '@testing-library/react-native';

import { findLocation } from '../../../../dev/sampleLocations';
import { advanceTime, pressButton } from '../../../../test/renderApp';
import { renderMapScreen } from '../../../../test/renderMapScreen';

import { MapScreen } from './MapScreen';

const tarifa = findLocation('Tarifa');

async function startPlayback() {
  const { map } = await renderMapScreen({ location: tarifa });
  await pressButton('Play the Moon’s shadow');
  return map;
}

function getShownTime(): string {
  return screen.getByRole('adjustable').props['aria-valuetext'];
}

describe('playback', () => {
  it('starts where the umbra enters the view, in the offset of the pin', async () => {
    const map = await startPlayback();
    expect(getShownTime()).toMatch(/^10:4[0-4]:\d\d UTC\+2$/);
    expect(map.getProps().shadowStore.getState()?.umbra).toBeTruthy();
  });

  it('moves the shadow east', async () => {
    const map = await startPlayback();
    const getWesternEdge = () =>
      Math.min(
        ...map
          .getProps()
          .shadowStore.getState()!
          .umbra!.coordinates.flat(2)
          .map(([longitude]) => longitude),
      );
    const firstEdge = getWesternEdge();
    await advanceTime(1000);
    expect(getWesternEdge()).toBeGreaterThan(firstEdge);
  });

  it('does not render the map or its markers for a frame', async () => {
    const map = await startPlayback();
    const props = map.getProps();
    await advanceTime(500);
    expect(map.getProps()).toBe(props);
  });

  it('shows the obscuration at the pin', async () => {
    await startPlayback();
    await advanceTime(6000);
    expect(screen.getByText('100% covered')).toBeOnTheScreen();
  });

  it('holds the time while it is paused', async () => {
    await startPlayback();
    await advanceTime(1000);
    await pressButton('Pause');
    const time = getShownTime();
    await advanceTime(1000);
    expect(getShownTime()).toBe(time);
  });

  it('pauses at the time that the slider is moved to', async () => {
    await startPlayback();
    const firstTime = getShownTime();
    const nativeEvent = { actionName: 'increment' };
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent });
    expect(getShownTime() > firstTime).toBe(true);
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('runs faster in a view of the whole path', async () => {
    await startPlayback();
    expect(screen.getByText(/ 60× speed/)).toBeOnTheScreen();
    await pressButton('Show the whole path');
    expect(screen.getByText(/ 900× speed/)).toBeOnTheScreen();
  });

  it('removes the shadow and returns to the card when it is closed', async () => {
    const map = await startPlayback();
    await pressButton('Hide the shadow');
    expect(map.getProps().shadowStore.getState()).toBeNull();
    expect(screen.getByRole('button', { name: 'See all times' })).toBeOnTheScreen();
  });

  it('stays open on a tap, and names the new pin', async () => {
    const map = await startPlayback();
    map.emitPress({ latitude: 36.74, longitude: -5.16 });
    expect(screen.getByRole('adjustable')).toBeOnTheScreen();
    expect(screen.getByText('Near Ronda')).toBeOnTheScreen();
  });

  it('stops when the screen loses focus', async () => {
    const map = await startPlayback();
    const { navigation } = screen.UNSAFE_getByType(MapScreen).props;
    act(() => navigation.push('About'));
    const shadow = map.getProps().shadowStore.getState();
    await advanceTime(1000);
    expect(shadow).not.toBeNull();
    expect(map.getProps().shadowStore.getState()).toBe(shadow);
  });
});

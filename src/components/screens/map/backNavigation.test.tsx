import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { findLocation } from '../../../../dev/sampleLocations';
import { advanceTime, pressButton } from '../../../../test/renderApp';
import { renderMapScreen } from '../../../../test/renderMapScreen';

import { MapScreen } from './MapScreen';

const tarifa = findLocation('Tarifa');
const PLAY_LABEL = 'Play the Moon’s shadow';

function isMapOpen() {
  return screen.UNSAFE_queryByType(MapScreen) !== null;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('the back button of Android', () => {
  type BackListener = Parameters<typeof BackHandler.addEventListener>[1];
  const listeners = new Set<BackListener>();

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  /** Calls the newest listener first, until one handles the event. */
  async function pressBack() {
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    act(() => void [...listeners].reverse().some((listener) => listener(event)));
    await advanceTime();
  }

  it('closes the playback', async () => {
    const { map } = await renderMapScreen({ location: tarifa });
    await pressButton(PLAY_LABEL);
    await pressBack();
    expect(map.getProps().shadowStore.getState()).toBeNull();
  });

  it('removes a pin that was dropped on the map', async () => {
    const { map } = await renderMapScreen();
    map.emitPress({ latitude: 36.5, longitude: -5 });
    await pressBack();
    expect(map.getProps().markers.map(({ kind }) => kind)).not.toContain('pin');
  });

  it('leaves a map that shows the pin it was opened with', async () => {
    await renderMapScreen({ location: tarifa });
    await pressBack();
    expect(isMapOpen()).toBe(false);
  });
});

describe('the swipe back of iOS', () => {
  it('is disabled while the playback is open', async () => {
    await renderMapScreen({ location: tarifa });
    await pressButton(PLAY_LABEL);
    const nativeScreens = screen.root.findAll(({ type }) => String(type) === 'RNSScreen');
    expect(nativeScreens.at(-1)?.props.gestureEnabled).toBe(false);
  });
});

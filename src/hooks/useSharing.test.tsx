import { act, renderHook } from '@testing-library/react-native';

import type { LaunchOptions } from '../../dev/launchOptions';
import { CADIZ } from '../../test/locations';
import { createTestStores } from '../../test/renderWithStores';
import { getEclipse } from '@/db/eclipses';
import { resolveCoordinates } from '@/services/location/resolveLocation';

import {
  useAddToCalendar,
  useCopyCoordinates,
  useOpenDirections,
  useShareLocation,
} from './useSharing';
import { StoresContext } from './useStores';

const ECLIPSE = getEclipse('2027-08-02');
const LOCATION = resolveCoordinates(CADIZ);
const WITHOUT_OTHER_APPS = { scenario: { hasOtherApps: false } };

async function runHandler(useHandler: () => () => void, options: LaunchOptions = {}) {
  const { stores, standIns } = await createTestStores(options);
  const { result } = renderHook(useHandler, {
    wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext>,
  });
  await act(async () => result.current());
  return { ...standIns, toast: stores.toast.getState() };
}

describe('share', () => {
  const useHandler = () => useShareLocation(ECLIPSE, LOCATION);

  test('a saved place is shared under its label', async () => {
    const { shareSheet } = await runHandler(useHandler, {
      savedPlaces: [{ location: LOCATION, label: 'Our beach' }],
    });
    expect(shareSheet.sharedTexts).toEqual([expect.stringMatching(/^Our beach\nSolar eclipse/)]);
  });

  test('after a failure the toast copies the message', async () => {
    const { toast, clipboard } = await runHandler(useHandler, WITHOUT_OTHER_APPS);
    await act(async () => toast.action.onPress());
    expect(clipboard.copiedTexts).toEqual([
      expect.stringContaining('umbrario://place?lat=36.52970'),
    ]);
  });
});

describe('calendar', () => {
  const useHandler = () => useAddToCalendar(ECLIPSE, LOCATION);

  test('the dialog opens with the location’s time zone, not the phone’s', async () => {
    const { calendar } = await runHandler(useHandler, { scenario: { timeZone: 'Asia/Tokyo' } });
    expect(calendar.events).toMatchObject([{ timeZone: 'Europe/Madrid' }]);
  });

  test.each([
    [{}, 'Added to your calendar'],
    [{ promptAnswer: 'denied' }, 'Calendar access is off.'],
    [{ hasOtherApps: false }, 'No calendar app could be opened.'],
  ])('the scenario %j shows "%s"', async (scenario, expectedMessage) => {
    expect((await runHandler(useHandler, { scenario })).toast.message).toBe(expectedMessage);
  });
});

describe('directions', () => {
  const useHandler = () => useOpenDirections(LOCATION);

  test('the URL holds the coordinates and no label', async () => {
    const { linking } = await runHandler(useHandler, {
      savedPlaces: [{ location: LOCATION, label: 'A)&q=1,2' }],
    });
    expect(linking.openedUrls).toEqual(['geo:36.52970,-6.29270?q=36.52970,-6.29270']);
  });

  test('without a maps app the toast copies the coordinates', async () => {
    const { toast, clipboard } = await runHandler(useHandler, WITHOUT_OTHER_APPS);
    await act(async () => toast.action.onPress());
    expect(clipboard.copiedTexts).toEqual(['36.52970, -6.29270']);
  });
});

test('coordinates are copied with a decimal point in Spanish too', async () => {
  const { clipboard } = await runHandler(() => useCopyCoordinates(LOCATION), {
    settings: { language: 'es' },
  });
  expect(clipboard.copiedTexts).toEqual(['36.52970, -6.29270']);
});

import { randomUUID } from 'node:crypto';

import { act, render } from '@testing-library/react-native';

import { createSeededStorage, type LaunchOptions } from '../../../dev/launchOptions';
import { createStoredForecast } from '../../../dev/sampleForecasts';
import { findLocation } from '../../../dev/sampleLocations';
import { createScenarioStore } from '../../../dev/scenario';
import { createStandIns } from '../../../dev/standIns/createStandIns';
import { advanceTime } from '../../../test/renderApp';
import { StoresContext } from '@/hooks/useStores';
import { createStores } from '@/services/stores/createStores';

import { ForecastProvider } from './ForecastProvider';

const location = findLocation('Cádiz');
const STORAGE_KEY = 'forecasts/36.5,-6.3';

async function renderProvider(savedPlaces: LaunchOptions['savedPlaces']) {
  const storageItems = createStoredForecast('2027-08-02', location, '2027-07-28T10:00:00Z');
  const storage = await createSeededStorage({ savedPlaces, storageItems });
  const services = createStandIns(createScenarioStore(), storage, randomUUID);
  const stores = await createStores(services);
  render(
    <StoresContext value={stores}>
      <ForecastProvider>{null}</ForecastProvider>
    </StoresContext>,
  );
  await advanceTime();
  return { store: stores.userData, storage };
}

test('deleting a place from the store removes its stored snapshot', async () => {
  const { store, storage } = await renderProvider([{ location }]);
  act(() => store.getState().deletePlace('place-0'));
  await advanceTime();
  expect(await storage.getAllKeys()).not.toContain(STORAGE_KEY);
});

test('undoing a deletion stores the snapshot again', async () => {
  const { store, storage } = await renderProvider([{ location }]);
  const [savedPlace] = store.getState().savedPlaces;
  act(() => store.getState().deletePlace(savedPlace.id));
  await advanceTime();
  act(() => void store.getState().restorePlace(savedPlace));
  await advanceTime();
  expect(await storage.getAllKeys()).toContain(STORAGE_KEY);
});

test('a stored snapshot without a saved place is removed at start-up', async () => {
  const { storage } = await renderProvider([]);
  expect(await storage.getAllKeys()).not.toContain(STORAGE_KEY);
});

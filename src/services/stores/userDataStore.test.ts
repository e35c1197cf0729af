import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createMemoryStorage } from '../../../dev/standIns/fakeStorage';
import { createGridLocation } from '../../../test/gridLocations';
import { RecordStorage } from '@/db/storage/recordStorage';
import { getPrimaryPlace } from '@/services/places/savedPlaceRules';

import { type UserDataStore, loadUserDataStore } from './userDataStore';

function loadStore(records = new RecordStorage(createMemoryStorage()), getTimeMs = () => 0) {
  return loadUserDataStore({ clock: { getTimeMs }, createId: randomUUID }, records);
}

function saveLocation(store: UserDataStore, index: number) {
  return store.getState().savePlace(createGridLocation(index));
}

async function loadStoreWithLocations(locationCount: number) {
  const store = await loadStore();
  for (let index = 0; index < locationCount; index += 1) saveLocation(store, index);
  return store;
}

test('saving a second fix of the same location returns the saved place', async () => {
  const store = await loadStoreWithLocations(1);
  const [savedPlace] = store.getState().savedPlaces;
  const location = { ...savedPlace.location, latitude: savedPlace.location.latitude + 0.0001 };

  expect(store.getState().savePlace(location)).toBe(savedPlace);
  expect(store.getState().savedPlaces).toHaveLength(1);
});

test('alerts are on for the first place only', async () => {
  const { savedPlaces } = (await loadStoreWithLocations(2)).getState();

  expect(savedPlaces.map(({ alertsEnabled }) => alertsEnabled)).toEqual([true, false]);
});

test('a place beyond the limit is not saved', async () => {
  const store = await loadStoreWithLocations(200);

  expect(saveLocation(store, 200)).toBeNull();
  expect(store.getState().savedPlaces).toHaveLength(200);
});

test('a new place comes last even after the clock is set back', async () => {
  const getTimeMs = jest.fn().mockReturnValueOnce(5000).mockReturnValue(1000);
  const store = await loadStore(undefined, getTimeMs);

  saveLocation(store, 0);
  saveLocation(store, 1);

  expect(store.getState().savedPlaces.map(({ createdAtMs }) => createdAtMs)).toEqual([5000, 5001]);
});

test('deleting the primary place makes the oldest place primary', async () => {
  const store = await loadStoreWithLocations(3);
  const { savedPlaces, updateSettings, deletePlace } = store.getState();
  updateSettings({ primaryPlaceId: savedPlaces[2].id });

  deletePlace(savedPlaces[2].id);

  expect(getPrimaryPlace(store.getState())).toBe(savedPlaces[0]);
});

test('a restored place regains its index and its primary status', async () => {
  const store = await loadStoreWithLocations(3);
  const { savedPlaces, updateSettings, deletePlace, restorePlace } = store.getState();
  updateSettings({ primaryPlaceId: savedPlaces[1].id });
  deletePlace(savedPlaces[1].id);

  restorePlace(savedPlaces[1]);

  expect(store.getState().savedPlaces).toEqual(savedPlaces);
  expect(getPrimaryPlace(store.getState())).toBe(savedPlaces[1]);
});

test('rapid changes over slow, failing storage are all stored after a retry', async () => {
  const commandArbitrary = fc.record({
    action: fc.constantFrom('save', 'save', 'rename', 'delete', 'deleteAll'),
    index: fc.nat(4),
  });
  const faultArbitrary = fc.record({ delayTickCount: fc.nat(20), isRejected: fc.boolean() });

  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 40, size: 'max' }),
      fc.array(faultArbitrary, { maxLength: 40, size: 'max' }),
      async (commands, faults) => {
        const storage = createMemoryStorage();
        const pendingFaults = [...faults];
        async function injectFault() {
          const fault = pendingFaults.pop();
          for (let tick = 0; tick < (fault?.delayTickCount ?? 0); tick += 1) await null;
          if (fault?.isRejected) throw new Error('Injected fault');
        }
        const records = new RecordStorage({
          ...storage,
          setItem: (key, text) => injectFault().then(() => storage.setItem(key, text)),
          removeItem: (key) => injectFault().then(() => storage.removeItem(key)),
        });
        const store = await loadStore(records);
        const { updatePlace, deletePlace, deleteAllPlaces } = store.getState();

        for (const { action, index } of commands) {
          const savedPlace = store.getState().savedPlaces.at(index);
          if (action === 'save') saveLocation(store, index);
          if (action === 'deleteAll') deleteAllPlaces();
          if (action === 'delete' && savedPlace) deletePlace(savedPlace.id);
          if (action === 'rename' && savedPlace) {
            updatePlace(savedPlace.id, { customLabel: `${savedPlace.customLabel}+` });
          }
        }
        do {
          await records.retryFailedWrites();
        } while (records.getStatus().failedWriteCount > 0);

        const reloadedStore = await loadStore(new RecordStorage(storage));
        expect(reloadedStore.getState().savedPlaces).toEqual(store.getState().savedPlaces);
      },
    ),
  );
});

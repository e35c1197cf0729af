import { createMemoryStorage } from '../../dev/standIns/fakeStorage';
import { createFaultyStorage } from '../../test/faultyStorage';
import version1Items from '../../test/fixtures/storageVersion1.json';

import { savedPlaceCollection } from './savedPlaces';
import { RecordStorage } from './storage/recordStorage';

const KEY = 'places/1e9a4c77-6b20-4f3d-b1d8-93a5c0e2746f';
const { data: version1Tarifa } = JSON.parse(version1Items[KEY]);
const LONG_NAME = 'Gargantilla del Lozoya y Pinilla de Buitrago';

function createPlace(en: string, es = en) {
  return { name: { en, es }, regionName: null, countryCode: 'ES' };
}

async function migratePlace(label: string, locationChanges: object) {
  const data = {
    ...version1Tarifa,
    label,
    location: { ...version1Tarifa.location, ...locationChanges },
  };
  const storage = createMemoryStorage({ [KEY]: JSON.stringify({ version: 1, data }) });
  const [savedPlace] = await new RecordStorage(storage).readRecords(savedPlaceCollection);
  return savedPlace;
}

describe('the migration from version 1', () => {
  test.each([
    ['Seville', { place: createPlace('Seville', 'Sevilla') }],
    ['Sevilla', { place: createPlace('Seville', 'Sevilla') }],
    ['Near Tarifa', { kind: 'coordinates' }],
    ['Cerca de Tarifa', { kind: 'coordinates' }],
    ['Remote spot', { kind: 'coordinates', place: null }],
    ['Lugar remoto', { kind: 'coordinates', place: null }],
    ['Gargantilla del Lozoya y Pinilla de Bui…', { place: createPlace(LONG_NAME) }],
  ])('treats the generated label "%s" as unedited', async (label, locationChanges) => {
    expect((await migratePlace(label, locationChanges)).customLabel).toBeNull();
  });

  test.each([
    ['Our beach', {}],
    ['Near Tarifa', { kind: 'place' }],
    ['Tarifa', { kind: 'coordinates' }],
  ])('keeps the typed label "%s"', async (label, locationChanges) => {
    expect((await migratePlace(label, locationChanges)).customLabel).toBe(label);
  });

  test('corrects the time zone of coordinates', async () => {
    const nemuro = { latitude: 43.32361, longitude: 145.575, timeZone: 'Asia/Sakhalin' };
    const { location } = await migratePlace('Nemuro', { ...nemuro, kind: 'coordinates' });
    expect(location.timeZone).toBe('Asia/Tokyo');
  });

  test('is stored, so that it runs once', async () => {
    const storage = createMemoryStorage(version1Items);
    await new RecordStorage(storage).readRecords(savedPlaceCollection);
    expect(JSON.parse((await storage.getItem(KEY))!)).toMatchObject({
      version: 2,
      data: { customLabel: null },
    });
  });

  test('opens a place that cannot be written back', async () => {
    const storage = createFaultyStorage(version1Items);
    storage.unwritableKeys.add(KEY);
    expect(await new RecordStorage(storage).readRecords(savedPlaceCollection)).toHaveLength(3);
  });
});

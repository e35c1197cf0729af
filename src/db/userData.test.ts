import { createMemoryStorage } from '../../dev/standIns/fakeStorage';
import version1Items from '../../test/fixtures/storageVersion1.json';
import version2Items from '../../test/fixtures/storageVersion2.json';

import { RecordStorage } from './storage/recordStorage';
import { loadUserData } from './userData';

async function loadItems(items: Record<string, string>) {
  const records = new RecordStorage(createMemoryStorage(items));
  const userData = await loadUserData(records, () => 'new-install-id');
  return { ...userData, status: records.getStatus() };
}

// A fixture is what a release wrote. A later format needs a migration, not an edited fixture.
describe.each([
  [1, version1Items],
  [2, version2Items],
])('format version %d', (_, items) => {
  test('opens with every setting', async () => {
    expect((await loadItems(items)).settings).toMatchObject({
      alertKinds: ['hourBefore', 'totalityEnd'],
      use24h: false,
      language: 'es',
      theme: 'light',
      isVoiceEnabled: false,
      analyticsEnabled: false,
      hasCompletedFirstLaunch: true,
      installId: '5f0c6a1e-8d0b-4c55-9a43-2f6f1b7e9c10',
      primaryPlaceId: 'b7d3f0a2-41c9-4e6b-8a15-0c9e7d52f3a4',
      hiddenMapLayers: [],
    });
  });

  test('opens with every place, oldest first', async () => {
    expect((await loadItems(items)).savedPlaces).toMatchObject([
      { customLabel: null, alertsEnabled: true, location: { municipalityCode: '11035' } },
      { customLabel: 'الأقصر 🇪🇬', alertsEnabled: false, location: { timeZone: 'Africa/Cairo' } },
      { customLabel: 'Null Island', location: { latitude: 0, longitude: 0, place: null } },
    ]);
  });
});

test('a fresh install has reporting on, a new install id and no places', async () => {
  expect(await loadItems({})).toMatchObject({
    settings: { analyticsEnabled: true, installId: 'new-install-id' },
    savedPlaces: [],
  });
});

test.each([
  ['corrupt', '{"version":1,"da'],
  ['newer', '{"version":99}'],
])('%s settings leave reporting off, and every place loads', async (_, text) => {
  const { settings, savedPlaces } = await loadItems({ ...version1Items, 'settings/current': text });

  expect(settings.analyticsEnabled).toBe(false);
  expect(savedPlaces).toHaveLength(3);
});

test.each([
  ['an unknown time zone', 'Europe/Madrid', 'Europe/Mxdrid'],
  ['a latitude out of range', '"latitude":36', '"latitude":136'],
])('a place with %s counts as corrupt', async (_, validText, corruptText) => {
  const key = 'places/1e9a4c77-6b20-4f3d-b1d8-93a5c0e2746f';
  const text = version1Items[key].replace(validText, corruptText);

  const { savedPlaces, status } = await loadItems({ ...version1Items, [key]: text });

  expect(savedPlaces).toHaveLength(2);
  expect(status.corruptRecordCount).toBe(1);
});

import { observerLocationSchema } from './observerLocation';

const RELEASE_1_0_LOCATION = {
  latitude: 36.01393,
  longitude: -5.60695,
  elevationM: 22,
  timeZone: 'Europe/Madrid',
  municipalityCode: '11035',
  municipalityName: 'Tarifa',
  kind: 'place',
  place: { name: { en: 'Tarifa', es: 'Tarifa' }, regionName: null, countryCode: 'ES' },
  accuracyM: null,
};

test('a stored elevation without a source is an estimate', () => {
  expect(observerLocationSchema.parse(RELEASE_1_0_LOCATION).elevationSource).toBe('estimate');
});

test('a stored elevation of 0 m without a source is the default', () => {
  const location = observerLocationSchema.parse({ ...RELEASE_1_0_LOCATION, elevationM: 0 });
  expect(location.elevationSource).toBe('default');
});

test('a stored source is kept', () => {
  const location = observerLocationSchema.parse({
    ...RELEASE_1_0_LOCATION,
    elevationSource: 'fix',
  });
  expect(location.elevationSource).toBe('fix');
});

test('a stored place without a kind is a town', () => {
  expect(observerLocationSchema.parse(RELEASE_1_0_LOCATION).place?.kind).toBe('town');
});

import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { MAX_RESULT_COUNT, searchPlaces } from './searchPlaces';

const listNames = (text: string) => searchPlaces(text).map(({ name }) => name.en);

describe('matching', () => {
  test.each([
    ['without diacritics', 'malaga', '29067'],
    ['by an English name', 'Seville', '41091'],
    ['by a former name', 'Mahón', '07032'],
    ['by a later word', 'barrameda', '11032'],
    ['with a wrong code in GeoNames', 'El Ejido', '04902'],
    ['with its article last', 'Ejido, El', '04902'],
    ['with its article in parentheses', 'Coruña (A)', '15030'],
    ['with a space for its apostrophe', 'l hospitalet', '08101'],
    ['with a space for its hyphen', 'velez malaga', '29094'],
    ['by both names in either order', 'Alicante/Alacant', '03014'],
    ['with a comma in its name', 'Saus, Camallera', '17187'],
    ['without its linking words', 'puerto santa maria', '11027'],
    ['with a wrong linking word', 'Jerez de Frontera', '11020'],
    ['without its hyphen', 'velezmalaga', '29094'],
    ['with an extra space', 'torre molinos', '29901'],
    ['with an abbreviated first word', 'Sta. Cruz de Tenerife', '38038'],
    ['with an abbreviated inner word', 'El Pto de Sta María', '11027'],
    ['with an ambiguous abbreviation', 'St Feliu de Guíxols', '17160'],
    ['after its postcode', '11380 Tarifa', '11035'],
    ['by its Moroccan name', 'Sebta', '51001'],
    ['that GeoNames lacks', 'Petrer', '03104'],
  ])('a municipality is found %s', (_, text, expectedCode) => {
    expect(searchPlaces(text)[0].municipalityCode).toBe(expectedCode);
  });

  test.each([
    ['الأقصر', 'Luxor'],
    ['القاهره', 'Cairo'],
    ['Londres', 'London'],
    ['lodz', 'Łódź'],
    ['Москва', 'Moscow'],
    ['Bombay', 'Mumbai'],
    ['Aquisgrán', 'Aachen'],
    ['Ghent', 'Gent'],
    ['Cayo Hueso', 'Key West'],
  ])('"%s" finds %s', (text, expectedName) => {
    expect(listNames(text)[0]).toBe(expectedName);
  });

  test.each(['', '  ', 'qqqzzz', '.*', '/'])('"%s" finds nothing', (text) => {
    expect(searchPlaces(text)).toEqual([]);
  });
});

test('a former name does not outrank the towns that have it', () => {
  expect(listNames('villanueva')).not.toContain('Tallahassee');
});

describe('an island, region or country', () => {
  test.each([
    ['Majorca', 'Palma'],
    ['Lanzarote', 'Arrecife'],
    ['Galicia', 'Vigo'],
    ['Algarve', 'Faro'],
    ['Marruecos', 'Casablanca'],
  ])('"%s" lists %s first', (text, expectedName) => {
    expect(listNames(text)[0]).toBe(expectedName);
  });

  test('an island lists no town of a neighbouring island', () => {
    expect(listNames('Menorca')).not.toContain('Palma');
  });

  test('a province with the name of its capital lists none of its other towns', () => {
    expect(listNames('Cádiz')).not.toContain('Algeciras');
  });
});

describe('a region or country after the name', () => {
  test.each([
    ['Toledo, Ohio', 'US'],
    ['Córdoba, Argentina', 'AR'],
    ['Cadiz, Filipinas', 'PH'],
    ['paris tx', 'US'],
    ['Santa Fe, Andalucía', 'ES'],
  ])('"%s" selects the place in %s', (text, expectedCountryCode) => {
    expect(searchPlaces(text)[0].countryCode).toBe(expectedCountryCode);
  });

  test('is ignored when it is unknown', () => {
    expect(listNames('Tarifa, 11380')[0]).toBe('Tarifa');
  });
});

describe('order', () => {
  test('an exact match precedes a larger prefix match', () => {
    const names = listNames('Vera');
    expect(names.indexOf('Veracruz')).toBeGreaterThan(names.lastIndexOf('Vera'));
    expect(names[0]).toBe('Vera');
  });

  test('a prefix match precedes a larger match on a later word', () => {
    const names = listNames('Fronte').map(normalizeSearchText);
    expect(names.indexOf('jerez de la frontera')).toBeGreaterThan(names.lastIndexOf('frontera'));
    expect(names).toContain('frontera');
  });

  test('a Spanish city precedes its larger namesake', () => {
    const [first, second] = searchPlaces('valencia');
    expect([first.countryCode, second.countryCode]).toEqual(['ES', 'VE']);
  });

  test('a city district follows smaller towns of the same name', () => {
    const namesakes = searchPlaces('Salamanca').filter(({ name }) => name.en === 'Salamanca');
    expect(namesakes.at(-1)).toMatchObject({ isDistrict: true, municipalityCode: '28079' });
  });

  test('a common prefix lists the maximum number of distinct places', () => {
    expect(new Set(searchPlaces('san').map(({ id }) => id)).size).toBe(MAX_RESULT_COUNT);
  });
});

describe('names', () => {
  test.each(['Cádiz', 'Sevilla', 'A Coruña', 'Maó'])('%s is the same in both languages', (name) => {
    expect(searchPlaces(name)[0].name).toEqual({ en: name, es: name });
  });

  test('a well-known foreign city has its Spanish name', () => {
    expect(searchPlaces('Tangier')[0].name).toEqual({ en: 'Tangier', es: 'Tánger' });
  });

  test('the region of a Spanish place is its province', () => {
    expect(searchPlaces('Tudela')[0].regionName).toEqual({ en: 'Navarre', es: 'Navarra' });
  });
});

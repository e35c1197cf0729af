import { normalizeSearchText } from '../../utils/normalizeSearchText';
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
  ])('"%s" finds %s', (text, expectedName) => {
    expect(listNames(text)[0]).toBe(expectedName);
  });

  test.each(['', '  ', 'qqqzzz', '.*', '/'])('"%s" finds nothing', (text) => {
    expect(searchPlaces(text)).toEqual([]);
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

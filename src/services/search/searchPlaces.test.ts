import { getPlace } from '@/db/gazetteer';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { findPlace, searchPlaces } from './searchPlaces';

const listPlaces = (text: string) => searchPlaces(text).map(({ placeId }) => getPlace(placeId));
const listNames = (text: string) => listPlaces(text).map(({ name }) => name.en);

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
    expect(listPlaces(text)[0].municipalityCode).toBe(expectedCode);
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
    expect(listPlaces(text)).toEqual([]);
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
    expect(listPlaces(text)[0].countryCode).toBe(expectedCountryCode);
  });

  test.each(['Tarifa, Francia', 'Francia Tarifa', 'Bolonia, Marruecos', 'Hotel Xyz Ronda, Italia'])(
    'is never dropped from "%s"',
    (text) => {
      expect(listPlaces(text)).toEqual([]);
    },
  );

  test('that is wrong is not listed in place of the town', () => {
    expect(listPlaces('Ronda, Cádiz')).toEqual([]);
  });

  test.each([
    ['Orihuela, Alacant/Alicante', '03099'],
    ['Requena, València/Valencia', '46213'],
  ])('in two languages, as in "%s", covers the whole province', (text, expectedCode) => {
    expect(listPlaces(text)[0].municipalityCode).toBe(expectedCode);
  });

  test('excludes a namesake elsewhere', () => {
    expect(listNames('Bolonia, Cádiz')).not.toContain('Bologna');
  });

  test('with the name of the place selects the town in that region', () => {
    expect(listPlaces('León, León')[0].municipalityCode).toBe('24089');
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
    const [first, second] = listPlaces('valencia');
    expect([first.countryCode, second.countryCode]).toEqual(['ES', 'VE']);
  });

  test('a city district follows smaller towns of the same name', () => {
    const namesakes = listPlaces('Salamanca').filter(({ name }) => name.en === 'Salamanca');
    expect(namesakes.at(-1)).toMatchObject({ isDistrict: true, municipalityCode: '28079' });
  });

  test('a point of interest in a path precedes the alternate name of a city elsewhere', () => {
    expect(listNames('Bolonia').slice(0, 2)).toEqual(['Bolonia', 'Bologna']);
  });

  test('an IATA code in capitals precedes the names that begin with it', () => {
    expect(listPlaces('MAD')[0].kind).toBe('airport');
  });

  test('an IATA code in lowercase follows the city that begins with it', () => {
    const names = listNames('mad');
    expect(names[names.indexOf('Madrid') + 1]).toBe('Adolfo Suárez Madrid–Barajas (MAD)');
  });

  test('a town precedes the beaches near it', () => {
    expect(listNames('playa Málaga').slice(0, 2)).toEqual(['Málaga', 'Playa de La Malagueta']);
  });

  test('a beach query lists the coastal town and its beach before an inland namesake', () => {
    expect(listNames('Playa de Zahara')).toEqual([
      'Zahara de los Atunes',
      'Playa de los Alemanes',
      'Zahara',
    ]);
  });

  test.each([
    ['Egypt', 'Cairo'],
    ['Morocco', 'Casablanca'],
    ['Lebanon', 'Beirut'],
    ['Andalucía', 'Sevilla'],
  ])('the area %s lists %s before its small namesakes', (text, expectedName) => {
    expect(listNames(text)[0]).toBe(expectedName);
  });

  test('a small namesake of a country follows the ten largest towns of that country', () => {
    expect(listPlaces('Egypt')[10]).toMatchObject({ name: { en: 'Egypt' }, countryCode: 'US' });
  });

  test('a city precedes the country of the same name', () => {
    expect(listPlaces('Armenia')[0].countryCode).toBe('CO');
  });

  test('a common prefix lists the maximum number of distinct places', () => {
    expect(new Set(listPlaces('san').map(({ id }) => id)).size).toBe(20);
  });
});

describe('names', () => {
  test.each(['Tarifa', 'Maó'])('%s is the same in every language', (name) => {
    expect(listPlaces(name)[0].name).toEqual({ en: name, es: name });
  });

  test('a well-known foreign city has its Spanish and French names', () => {
    expect(listPlaces('Tangier')[0].name).toEqual({ en: 'Tangier', es: 'Tánger', fr: 'Tanger' });
  });

  test('a large Spanish city has its French name', () => {
    expect(listPlaces('Cádiz')[0].name).toEqual({ en: 'Cádiz', es: 'Cádiz', fr: 'Cadix' });
  });

  test('a region has its French name', () => {
    expect(listPlaces('Tarifa')[0].regionName?.fr).toBe('Cadix');
  });

  test('the region of a Spanish place is its province', () => {
    expect(listPlaces('Tudela')[0].regionName).toEqual({ en: 'Navarre', es: 'Navarra' });
  });
});

describe('quality', () => {
  test.each([
    ['Tarifa Cadiz España', 'asTyped'],
    ['Málaga centro', 'asTyped'],
    ['Tarrifa', 'corrected'],
    ['Marbeya', 'corrected'],
    ['torre del amr', 'corrected'],
    ['Calle Mayor 3, 11380 Tarifa', 'partial'],
    ['Hotel Hurricane Tarifa', 'partial'],
  ])('of "%s" is %s', (text, expectedQuality) => {
    expect(searchPlaces(text)[0].quality).toBe(expectedQuality);
  });

  test('a correction follows the few obscure places that match as typed', () => {
    const match = searchPlaces('Malga').find(({ quality }) => quality === 'corrected');
    expect(getPlace(match.placeId).name.en).toBe('Málaga');
  });

  test('a name that matches a known town gets no correction', () => {
    expect(searchPlaces('Ronda').filter(({ quality }) => quality !== 'asTyped')).toEqual([]);
  });

  test('findPlace rejects a correction, which its caller could not label', () => {
    expect(findPlace('Tarrifa')).toBeNull();
  });
});

describe('the data', () => {
  test.each([
    ['Málaga', 'city'],
    ['Tarifa', 'town'],
    ['Villaluenga del Rosario', 'village'],
    ['Sotogrande', 'locality'],
    ['Valdevaqueros', 'beach'],
    ['Veleta', 'summit'],
    ['Karnak', 'landmark'],
    ['XRY', 'airport'],
  ])('%s is of kind %s', (text, expectedKind) => {
    expect(listPlaces(text)[0].kind).toBe(expectedKind);
  });

  test('a Spanish point of interest has its municipality', () => {
    expect(listPlaces('Valdevaqueros')[0].municipalityCode).toBe('11035');
  });

  test('a foreign point of interest has its time zone', () => {
    expect(listPlaces('Karnak')[0].timeZone).toBe('Africa/Cairo');
  });

  test('Karnak is no alias of Luxor', () => {
    expect(listNames('Karnak')).not.toContain('Luxor');
  });

  test('a village of under 1,000 people inside a central path is listed', () => {
    expect(listPlaces('Waitati')[0].population).toBe(534);
  });
});

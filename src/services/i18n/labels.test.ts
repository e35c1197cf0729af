import { findLocation } from '../../../dev/sampleLocations';
import { NORTH_MALAGA_TEXT } from '../../../test/locations';

import { Formatter } from './formatter';
import { formatDateLine, formatLocationSubtitle } from './labels';

const spanish = new Formatter('es', true);

test('a subtitle names the region and the country', () => {
  expect(formatLocationSubtitle(spanish, findLocation('Tarifa'))).toBe('Cádiz, España');
});

test('a subtitle omits a region that has the name of the place', () => {
  expect(formatLocationSubtitle(spanish, findLocation('Cádiz'))).toBe('España');
});

test('a subtitle omits a region that has the name of the place in another language', () => {
  expect(formatLocationSubtitle(spanish, findLocation('Tokyo'))).toBe('Japón');
});

test('a subtitle keeps each coordinate on the line of its hemisphere', () => {
  expect(formatLocationSubtitle(spanish, findLocation(NORTH_MALAGA_TEXT))).toBe(
    '36,8300°\u00A0N, 4,4200°\u00A0O',
  );
});

test('a Spanish date line capitalises the weekday alone', () => {
  expect(formatDateLine(spanish, Date.UTC(2027, 7, 2))).toBe('Lunes, 2 de agosto de 2027');
});

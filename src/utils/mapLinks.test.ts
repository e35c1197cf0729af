import { containsLink, extractLinkCoordinates } from './mapLinks';

test.each([
  'geo:36.01,-5.6;u=35',
  'geo:0,0?q=36.01,-5.6(Tarifa)',
  'https://www.google.com/maps/@36.01,-5.6,14z',
  'https://www.google.com/maps/search/?api=1&query=36.01%2C-5.6',
  'https://maps.apple.com/?ll=36.01,-5.6&q=Tarifa',
  'https://www.openstreetmap.org/#map=14/36.01/-5.6',
])('%s holds a position', (link) => {
  expect(extractLinkCoordinates(link)).toBe('36.01, -5.6');
});

test('the marker of a link has priority over its viewport centre', () => {
  const link = 'https://www.google.com/maps/place/Tarifa/@36.2,-5.9,9z/data=!8m2!3d36.01!4d-5.6';
  expect(extractLinkCoordinates(link)).toBe('36.01, -5.6');
});

test.each(['https://maps.app.goo.gl/abc', 'geo:0,0?q=Tarifa'])('%s holds no position', (link) => {
  expect(extractLinkCoordinates(link)).toBeNull();
});

test.each(['www.google.com/maps/@36.01,-5.6,14z', 'Tarifa https://maps.app.goo.gl/abc'])(
  '"%s" contains a link',
  (text) => {
    expect(containsLink(text)).toBe(true);
  },
);

test('an abbreviated bilingual name is not a link', () => {
  expect(containsLink('S.Sebastian/Donostia')).toBe(false);
});

import { TARIFA_POINT } from '../../../../test/locations';

import { parseLink } from './parseLink';

const GOOGLE = 'https://www.google.com/maps';

function parseLinkText(link: string) {
  return parseLink(link, (name) => (name.startsWith('Tarifa') ? TARIFA_POINT : null));
}

function createExpectedResult(source: string, { latitude, longitude } = TARIFA_POINT) {
  const point = { latitude: expect.closeTo(latitude, 3), longitude: expect.closeTo(longitude, 3) };
  return { kind: 'coordinates', source, point };
}

test.each([
  `${GOOGLE}/dir/37.3886,-5.9823/36.0143,-5.6044/@36.7,-5.8,9z`,
  `${GOOGLE}/dir/37.3886,-5.9823/36.5,-6.2/36.0143,+-5.6044/`,
  `${GOOGLE}/dir/37.3886,-5.9823/36.0143,-5.6044//@36.7,-5.8,9z`,
  `${GOOGLE}/dir//'36.0143,-5.6044'`,
  `${GOOGLE}/dir/Sevilla/36.0143,-5.6044/@36.7,-5.8,9z/data=!4m9!4m8!1m5!1m1!1s0x0:0x0!2m2!1d-5.9823!2d37.3886!1m0!3e0`,
  `${GOOGLE}/dir/Sevilla/Playa/@36.7,-5.8,9z/data=!4m14!4m13!1m5!1m1!1s0x0:0x0!2m2!1d-5.9823!2d37.3886!1m5!1m1!1s0x0:0x0!2m2!1d-5.6044!2d36.0143!3e0`,
  `${GOOGLE}/dir/37.3,-5.9/Playa/data=!4m13!4m12!1m4!2m2!1d-5.9!2d37.3!4e1!1m5!1m4!1s0x0:0x0!8m2!3d36.0143!4d-5.6044!3e0`,
  `${GOOGLE}/dir/?api=1&origin=37.3886,-5.9823&destination=36.0143%2C-5.6044&waypoints=36.5,-6.2`,
  'https://maps.google.com/maps?saddr=37.3886,-5.9823&daddr=36.5,-6.2+to:36.0143,-5.6044&ll=36.7,-5.8',
  'comgooglemaps://?saddr=37.3886,-5.9823&daddr=36.0143,-5.6044',
  'https://maps.apple.com/?saddr=37.3886,-5.9823&daddr=36.0143,-5.6044&ll=36.7,-5.8',
  'https://maps.apple.com/directions?source=37.3886,-5.9823&destination=36.0143,-5.6044',
  'https://www.openstreetmap.org/directions?route=37.3886%2C-5.9823%3B36.0143%2C-5.6044#map=9/36.7/-5.8',
  'https://www.openstreetmap.org/directions?from=37.3886,-5.9823&to=36.0143,-5.6044',
  'https://www.waze.com/live-map/directions?from=ll.37.3886%2C-5.9823&to=ll.36.0143%2C-5.6044',
  'https://www.bing.com/maps?rtp=pos.37.3886_-5.9823_Sevilla~pos.36.0143_-5.6044_Tarifa&cp=36.7~-5.8',
  'https://osmand.net/map/?start=37.3886,-5.9823&finish=36.0143,-5.6044&profile=car#9/36.7/-5.8',
  'om://route?sll=37.3886,-5.9823&saddr=Sevilla&dll=36.0143,-5.6044&daddr=Tarifa',
  'https://yandex.com/maps/?ll=-5.8,36.7&rtext=37.3886,-5.9823~36.0143,-5.6044',
  'https://share.here.com/r/37.3886,-5.9823,Sevilla/36.0143,-5.6044,Tarifa',
])('the destination of the route %s is read', (link) => {
  expect(parseLinkText(link)).toEqual(createExpectedResult('link'));
});

test.each([
  `${GOOGLE}/place/Mirador/@36.02,-5.61,15z/data=!4m14!1m7!3m6!8m2!3d37.3886!4d-5.9823!3m5!8m2!3d36.0143!4d-5.6044`,
  `${GOOGLE}/place/Mirador/data=%214m2%213d36.0143%214d-5.6044?entry=ttu`,
  `${GOOGLE}/place/36%C2%B000'51.5%22N+5%C2%B036'15.8%22W/@36.2,-5.9,9z`,
  `${GOOGLE}/place/297W%2BP6+Tarifa/@36.2,-5.9,9z`,
  `${GOOGLE}/search/36.0143,+-5.6044?entry=tts`,
  `${GOOGLE}/search/?api=1&query=36.0143%2C-5.6044`,
  `${GOOGLE}/@?api=1&map_action=pano&viewpoint=36.0143,-5.6044`,
  'https://maps.google.es/maps?q=loc:36.0143,-5.6044&ll=36.2,-5.9',
  'https://maps.google.com/maps?q=loc:36.0143+-5.6044+(Mirador+2)',
  'https://www.google.co.uk/maps?q=Mirador@36.0143,-5.6044',
  'https://maps.google.com/?q=36,0143,-5,6044',
  'https://maps.google.com/?q=8C8P297W+P6',
  `https://consent.google.com/m?continue=${encodeURIComponent(`${GOOGLE}?q=36.0143,-5.6044`)}`,
  `https://www.google.com/url?q=${encodeURIComponent(`${GOOGLE}/place/36.0143,-5.6044`)}`,
  `https://l.facebook.com/l.php?u=${encodeURIComponent(`${GOOGLE}?q=36.0143,-5.6044`)}`,
  'https://plus.codes/8C8P297W+P6',
  'https://mapy.com/en/zakladni?source=coor&id=-5.6044%2C36.0143&x=-5.9&y=36.2&z=12',
  'https://maps.apple.com/?ll=36.0143,-5.6044&q=Tarifa',
  'https://maps.apple.com/?q=36.0143,-5.6044&sll=36.2,-5.9',
  'https://maps.apple.com/place?address=Calle%20Mayor&coordinate=36.0143,-5.6044&name=Bar',
  'https://www.openstreetmap.org/?mlat=36.0143&mlon=-5.6044#map=9/36.2/-5.9',
  'https://www.openstreetmap.org/search?query=36.0143%2C%20-5.6044#map=9/36.2/-5.9',
  'https://www.openstreetmap.org/query?lat=36.0143&lon=-5.6044#map=9/36.2/-5.9',
  'https://waze.com/ul?ll=36.0143%2C-5.6044&navigate=yes',
  'https://www.bing.com/maps?cp=36.2~-5.9&sp=point.36.0143_-5.6044_Tarifa',
  'https://www.bing.com/maps?q=36.0143,-5.6044',
  'https://osmand.net/map?pin=36.0143,-5.6044#15/36.03/-5.62',
  'https://osmand.net/go?lat=36.0143&lon=-5.6044&z=15',
  'https://omaps.app/36.0143,-5.6044/Tarifa',
  'om://map?v=1&ll=36.0143,-5.6044&n=Tarifa',
  'geo:36.0143,-5.6044',
  'geo://36.0143,-5.6044',
  'https://www.suncalc.org/#/36.0143,-5.6044,12/2027.08.02/10:45/1/3',
  'https://www.timeanddate.com/eclipse/map/2027-august-2?n=@36.0143,-5.6044',
  'geo:36.0143,-5.6044,12;u=35',
  'geo:36.0143,-5.6044?z=15',
  'geo:0,0?q=36.0143,-5.6044(Km%201.5,%202.5)',
  'geo:36.2,-5.9?q=36.0143,-5.6044',
  'http://xjubier.free.fr/en/site_pages/solar_eclipses/TSE_2027_GoogleMapFull.html?Lat=36.0143&Lng=-5.6044&Zoom=12',
  'https://www.timeanddate.com/eclipse/in/@36.0143,-5.6044?iso=20270802',
  'https://www.timeanddate.com/eclipse/map/2027-august-2#@36.0143,-5.6044',
  'https://yandex.com/maps/?ll=-5.9,36.2&pt=-5.6044,36.0143',
  'https://share.here.com/l/36.0143,-5.6044,Tarifa',
  'https://geohack.toolforge.org/geohack.php?params=36_00_51.5_N_5_36_16_W_type:city',
  'https://example.org/eclipse?longitude=-5.6044&latitude=36.0143',
])('the pin of %s is read', (link) => {
  expect(parseLinkText(link)).toEqual(createExpectedResult('link'));
});

test.each([
  `${GOOGLE}/@36.0143,-5.6044,14z`,
  `${GOOGLE}/search/hoteles/@36.0143,-5.6044,14z`,
  `${GOOGLE}/dir/Sevilla//@36.0143,-5.6044,9z/data=!4m8!4m7!1m5!1m1!1s0x0:0x0!2m2!1d-5.9823!2d37.3886!1m0`,
  `${GOOGLE}/embed?pb=!1m14!1m12!1m3!1d25000!2d-5.6044!3d36.0143!2m3!1f0`,
  'https://earth.google.com/web/@36.0143,-5.6044,10a,500d,35y',
  'https://maps.apple.com/?ll=36.0143,-5.6044&z=10',
  'https://maps.apple.com/frame?center=36.0143%2C-5.6044&span=0.1%2C0.1',
  'https://www.openstreetmap.org/way/123#map=14/36.0143/-5.6044&layers=C',
  'https://www.bing.com/maps?cp=36.0143%7E-5.6044&lvl=15',
  'https://osmand.net/map#15/36.0143/-5.6044',
  'https://yandex.ru/maps/?ll=-5.6044%2C36.0143&z=12',
  'https://mapy.com/en/zakladni?x=-5.6044&y=36.0143&z=12',
  'geo:36.0143,-5.6044?q=hotel',
  'https://example.org/map#12/36.0143/-5.6044',
])('%s has only a viewport', (link) => {
  expect(parseLinkText(link)).toEqual(createExpectedResult('viewport'));
});

test.each([
  ['https://osm.org/go/0EEQjEEb?m', 51.511, 0.055],
  ['https://omaps.app/B4srhdHVVt/Some_Name', 64.5234, 12.1234],
  ['ge0://B4srhdHVVt', 64.5234, 12.1234],
  ['https://waze.com/ul/hu4pruydqq', 57.6491, 10.4074],
])('the encoded position of %s is %d, %d', (link, latitude, longitude) => {
  expect(parseLinkText(link)).toEqual(createExpectedResult('link', { latitude, longitude }));
});

test('a comma between two integers in a link separates the axes', () => {
  expect(parseLinkText('geo:36,5')).toMatchObject({ point: { latitude: 36, longitude: 5 } });
});

test.each([
  [`${GOOGLE}/dir/Sevilla/Tarifa,+C%C3%A1diz/@36.7,-5.8,9z`, 'Tarifa, Cádiz'],
  [
    `${GOOGLE}/dir/Sevilla/Tarifa/@36.7,-5.8,9z/data=!4m9!4m8!1m5!1m1!1s0x0:0x0!2m2!1d-5.9823!2d37.3886!1m0`,
    'Tarifa',
  ],
  [`${GOOGLE}/place/Tarifa/data=!4m2!3m1!1s0x0:0x0`, 'Tarifa'],
  ['https://maps.apple.com/?daddr=Tarifa&ll=36.7,-5.8', 'Tarifa'],
  ['https://www.bing.com/maps?rtp=pos.37.3886_-5.9823~adr.Tarifa&cp=36.7~-5.8', 'Tarifa'],
  ['https://www.timeanddate.com/eclipse/in/spain/la-linea', 'la linea, spain'],
  ['geo:0,0?q=Tarifa', 'Tarifa'],
])('%s gives the name "%s" and not another position', (link, query) => {
  expect(parseLinkText(link)).toEqual({ kind: 'placeQuery', query });
});

test.each([
  ['https://maps.app.goo.gl/abc?g_st=iw', 'shortLink'],
  ['https://goo.gl/maps/abc', 'shortLink'],
  ['https://maps.apple/p/abc', 'shortLink'],
  ['https://maps.google.com/?cid=123', 'linkWithoutCoordinates'],
  [`${GOOGLE}/place/?q=place_id:ChIJabc`, 'linkWithoutCoordinates'],
  ['https://www.openstreetmap.org/node/123', 'linkWithoutCoordinates'],
  ['https://example.org/?x=-5.6044&y=36.0143', 'linkWithoutCoordinates'],
  ['https://maps.google.com/?q=36.0143,', 'malformedLink'],
  ['https://', 'malformedLink'],
  ['geo:0,0', 'linkWithoutCoordinates'],
  ['geo:95,0', 'latitudeOutOfRange'],
  ['geo:36.0143,-5.60x44', 'malformedNumber'],
])('%s is rejected as %s', (link, reason) => {
  expect(parseLinkText(link)).toMatchObject({ kind: 'invalid', reason });
});

import { findRegionalEclipse } from './regionalEclipse';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');

test.each([
  ['Europe/Madrid', 'ES', '2027-08-02', true],
  ['Europe/Paris', 'FR', '2027-08-02', false],
  ['America/Buenos_Aires', 'AR', '2027-02-06', true],
  ['Australia/Sydney', 'AU', '2028-07-22', true],
])('%s is in %s and next sees %s, centrally: %s', (timeZone, countryCode, id, isCentral) => {
  expect(findRegionalEclipse(timeZone, NOW_MS)).toMatchObject({
    eclipse: { id },
    location: { countryCode },
    isCentral,
  });
});

test.each(['UTC', null])('time zone %s has no regional eclipse', (timeZone) => {
  expect(findRegionalEclipse(timeZone, NOW_MS)).toBeNull();
});

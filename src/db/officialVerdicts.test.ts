import { getOfficialVerdict } from './officialVerdicts';

const MADRID = '28079';
const CADIZ = '11012';

test('a partial row of 2026 has its obscuration', () => {
  expect(getOfficialVerdict('2026-08-12', MADRID)).toEqual({
    verdict: 'partial',
    obscurationPercent: 99.9,
  });
});

test.each([
  ['2027-08-02', 'total'],
  ['2028-01-26', 'annular'],
])('Cádiz on %s is %s, with no obscuration', (eclipseId, verdict) => {
  expect(getOfficialVerdict(eclipseId, CADIZ)).toEqual({ verdict, obscurationPercent: null });
});

test('an eclipse without an official table has no verdict', () => {
  expect(getOfficialVerdict('2030-06-01', MADRID)).toBeNull();
});

test.each(['54001', '2807', ''])('the unknown code "%s" has no verdict', (code) => {
  expect(getOfficialVerdict('2027-08-02', code)).toBeNull();
});

import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';
import { Formatter } from '@/services/i18n/formatter';

import { type CentreLineComparison, computePinSummary } from './pinSummary';
import { formatPinSummary } from './pinSummaryText';

const format = new Formatter('en', true);

function formatCard(eclipseId: string, locationText: string) {
  const summary = computePinSummary(getEclipse(eclipseId), findLocation(locationText));
  return formatPinSummary(format, summary);
}

function formatCentreLine(changes: Partial<CentreLineComparison>) {
  const summary = computePinSummary(getEclipse('2027-08-02'), findLocation('Tarifa'));
  const centreLine = { distanceKm: 41, bearingDeg: 180, durationS: 291, gainS: 27, ...changes };
  return formatPinSummary(format, { ...summary, centreLine }).centreLine;
}

describe('formatPinSummary', () => {
  it('gives the duration and the start of totality inside the path', () => {
    expect(formatCard('2027-08-02', '36.1375, -5.846').figures).toEqual([
      { value: '4 min 24 s', caption: 'of totality' },
      { value: '10:45:02', caption: 'begins, UTC+2' },
      { value: '69 km', caption: 'inside the limit' },
    ]);
  });

  it('gives the obscuration and the first contact outside the path', () => {
    expect(formatCard('2027-08-02', 'Madrid').figures).toEqual([
      { value: expect.stringMatching(/^86\.\d%$/), caption: 'of the Sun covered' },
      { value: expect.stringMatching(/^09:4\d:\d\d$/), caption: 'begins, UTC+2' },
      { value: expect.stringMatching(/^\d{3} km$/), caption: 'outside the limit' },
    ]);
  });

  it('promises no duration on the limit', () => {
    const [extent, , position] = formatCard('2027-08-02', '36.77703, -4.99905').figures;
    expect(extent).toEqual({ value: '99.9%', caption: 'of the Sun covered' });
    expect(position.caption).toBe('inside the limit');
  });

  it('gives the altitude where a partial eclipse has no limit', () => {
    expect(formatCard('2029-01-14', 'Chicago').figures[2]).toEqual({
      value: expect.stringMatching(/^2\d°$/),
      caption: 'Sun’s height',
    });
  });

  it('gives both parts of a mismatch', () => {
    expect(formatCard('2027-08-02', '36.83, -4.42').mismatch).toEqual({
      official: 'Málaga: Total (official)',
      computed: expect.stringContaining('outside the path'),
    });
  });

  it.each([
    ['2027-08-02', 'Cape Town', 'does not reach'],
    ['2028-01-26', 'Athens', 'below the horizon'],
  ])('explains why %s is not visible in %s', (eclipseId, locationText, reason) => {
    expect(formatCard(eclipseId, locationText)).toMatchObject({
      figures: [],
      notVisibleReason: expect.stringContaining(reason),
    });
  });

  it('gives the way to the centre line and the time gained', () => {
    expect(formatCentreLine({})).toEqual({ route: 'Centre line 41 km S', benefit: '27 s longer' });
  });

  it.each([0.4, -12])('reports no gain for gainS %d', (gainS) => {
    expect(formatCentreLine({ gainS })?.benefit).toBe('no time gained');
  });

  it('gives the whole duration on the centre line to a pin without a central phase', () => {
    expect(formatCentreLine({ gainS: null })?.benefit).toBe('lasts 4 min 51 s');
  });

  it('gives no direction on the centre line', () => {
    expect(formatCentreLine({ distanceKm: 0.2 })?.route).toBe('On the centre line');
  });
});

import { Formatter } from '@/services/i18n/formatter';

import { formatPathLabel } from './pathLabels';

const format = new Formatter('en', true);

describe('formatPathLabel', () => {
  it.each([
    [30, '30 s'],
    [90, '1 min 30 s'],
    [240, '4 min'],
  ])('writes a contour of %i s as "%s"', (durationS, expected) => {
    expect(formatPathLabel(format, { kind: 'durationContour', durationS }, 0)).toBe(expected);
  });

  it('writes a time mark in the given offset', () => {
    const timeMs = Date.parse('2027-08-02T08:47:00Z');
    expect(formatPathLabel(format, { kind: 'timeMark', timeMs }, 120)).toBe('10:47');
  });

  it('gives the band no label', () => {
    expect(formatPathLabel(format, { kind: 'pathPolygon' }, 0)).toBeNull();
  });
});

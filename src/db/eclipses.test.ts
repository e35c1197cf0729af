import { getEclipse, getEclipses } from './eclipses';

test('the catalogue holds the 22 eclipses of 2026 to 2035 in date order', () => {
  const eclipseIds = getEclipses().map(({ id }) => id);

  expect(eclipseIds).toHaveLength(22);
  expect(eclipseIds).toEqual([...eclipseIds].sort());
});

test('each id is the UTC date of greatest eclipse', () => {
  for (const { id, greatest } of getEclipses()) {
    expect(new Date(greatest.timeMs).toISOString().slice(0, 10)).toBe(id);
  }
});

test('greatest eclipse lies between the first and the last contact', () => {
  for (const { firstContactMs, greatest, lastContactMs } of getEclipses()) {
    expect(firstContactMs).toBeLessThan(greatest.timeMs);
    expect(lastContactMs).toBeGreaterThan(greatest.timeMs);
  }
});

test('only a partial eclipse has no central duration', () => {
  for (const { type, greatest } of getEclipses()) {
    expect(greatest.durationS === null).toBe(type === 'partial');
  }
});

test('the eclipse of 2027-08-02 is greatest near Luxor and lasts 6 min 23 s there', () => {
  const { greatest } = getEclipse('2027-08-02');

  expect(greatest.latitude).toBeCloseTo(25.5, 1);
  expect(greatest.longitude).toBeCloseTo(33.2, 1);
  expect(greatest.durationS).toBeCloseTo(382.6, 0);
});

test('an unknown id is named in the error', () => {
  expect(() => getEclipse('2027-08-03')).toThrow('Unknown eclipseId "2027-08-03"');
});

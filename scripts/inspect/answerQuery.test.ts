import { answerQuery } from './answerQuery';

const CADIZ = { eclipseId: '2027-08-02', latitude: 36.52672, longitude: -6.2891 };
const answerObject = (query) => answerQuery(JSON.stringify(query));

test('a verdict query reports what Place Detail shows', () => {
  expect(answerObject({ query: 'verdict', ...CADIZ })).toMatchObject({
    verdict: 'total',
    source: 'official',
    utcOffsetMinutes: 120,
  });
});

test('a geometry query reports times as ISO 8601 UTC', () => {
  expect(answerObject({ query: 'geometry', ...CADIZ }).contacts.c2.utc).toMatch(
    /^2027-08-02T08:45:2\d\.\d{3}Z$/,
  );
});

test.each([
  [{ query: 'verdict', ...CADIZ, latitude: 91 }, 'latitude is 91'],
  [{ query: 'path', eclipseId: '2027-08-03' }, 'eclipseId is "2027-08-03"'],
  [{ query: 'weather' }, 'query is "weather"'],
  [{ query: 'search', text: '95.5, 3.2' }, '95.5'],
  [null, 'query is null'],
])('the error for %j names the field and its value', (query, expected) => {
  expect(answerObject(query).error).toContain(expected);
});

test('a line that is not JSON gets an error result', () => {
  expect(answerQuery('{')).toEqual({ error: expect.stringContaining('query is {') });
});

test('half-typed coordinates list nothing', () => {
  expect(answerObject({ query: 'search', text: '36.5' })).toEqual([]);
});

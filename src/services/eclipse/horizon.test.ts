import { computeApparentAltitudeDeg } from './horizon';

test('refraction lifts a Sun at -0.57° to the horizon', () => {
  expect(computeApparentAltitudeDeg(-0.57)).toBeCloseTo(0, 1);
});

test('refraction is one arcminute at 45°', () => {
  expect((computeApparentAltitudeDeg(45) - 45) * 60).toBeCloseTo(1, 1);
});

test('there is no refraction at the zenith', () => {
  expect(computeApparentAltitudeDeg(90)).toBe(90);
});

test('the apparent altitude rises with the geometric one from the nadir to the zenith', () => {
  const altitudesDeg = Array.from({ length: 1801 }, (_, step) =>
    computeApparentAltitudeDeg(step / 10 - 90),
  );

  expect(altitudesDeg.slice(1).every((altitude, index) => altitude > altitudesDeg[index])).toBe(
    true,
  );
});

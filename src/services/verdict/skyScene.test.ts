import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';

import { getCircumstances } from './circumstances';
import { computeSkyScene } from './skyScene';

function computePeakScene(text, eclipseId = '2027-08-02') {
  const [eclipse, location] = [getEclipse(eclipseId), findLocation(text)];
  return computeSkyScene(
    eclipse,
    location,
    getCircumstances(eclipse, location).visible.peak.timeMs,
  );
}

test('a total location shows the corona and no sunlight at maximum', () => {
  expect(computePeakScene('Tarifa')).toMatchObject({ coronaOpacity: 1, beadOpacity: 0 });
});

test.each(['36.77703, -4.99905', '36.783, -2.243'])(
  '%s keeps a bead of sunlight and no corona',
  (text) => {
    expect(computePeakScene(text)).toMatchObject({ coronaOpacity: 0, beadOpacity: 1 });
  },
);

test('the horizon cuts the ring in Barcelona in 2028', () => {
  expect(Math.abs(computePeakScene('Barcelona', '2028-01-26').horizonY)).toBeLessThan(1);
});

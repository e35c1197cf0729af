import { screen } from '@testing-library/react-native';

import { findLocation } from '../../../dev/sampleLocations';
import { NEAR_LIMIT_2026_TEXT } from '../../../test/locations';
import { renderWithStores } from '../../../test/renderWithStores';
import { getEclipse } from '@/db/eclipses';

import { CentralPhaseTimeline } from './CentralPhaseTimeline';

function renderTimeline(text, eclipseId, accuracyM = null) {
  const location = { ...findLocation(text), municipalityCode: null, accuracyM };
  return renderWithStores(
    <CentralPhaseTimeline eclipse={getEclipse(eclipseId)} location={location} />,
  );
}

const getTimes = () => screen.getAllByText(/^\d\d:\d\d:\d\d$/).map((text) => text.children[0]);

test('Cádiz lists the four times of totality', async () => {
  await renderTimeline('Cádiz', '2027-08-02');

  expect(getTimes()).toEqual(['10:45:26', '10:45:31', '10:48:07', '10:48:12']);
});

test('the first sunlight is compared with the listed C3', async () => {
  await renderTimeline('Cádiz', '2027-08-02');

  expect(screen.getByText('8 s early, through a lunar valley')).toBeOnTheScreen();
});

test('a totality without an unfiltered interval says to keep filters on', async () => {
  await renderTimeline(NEAR_LIMIT_2026_TEXT, '2026-08-12');

  expect(screen.getByText(/certified .+ glasses on throughout/)).toBeOnTheScreen();
  expect(screen.queryByText('Glasses off')).toBeNull();
});

test('an approximate position gets no time without filters', async () => {
  await renderTimeline('36.52, -6.28', '2027-08-02', 3000);

  expect(screen.getByText(/depends on your exact position/)).toBeOnTheScreen();
  expect(screen.queryByText('Glasses off')).toBeNull();
});

test('an annular eclipse lists both ends of limb-corrected annularity', async () => {
  await renderTimeline('Sevilla', '2028-01-26');

  expect(screen.getAllByText(/^Ring (closes|breaks)$/)).toHaveLength(2);
});

test('a contact after sunset is not listed', async () => {
  await renderTimeline('Barcelona', '2028-01-26');

  expect(screen.queryByText('Ring breaks')).toBeNull();
});

test('absent annularity is stated', async () => {
  await renderTimeline('40.424, -3', '2028-01-26');

  expect(screen.getByText(/It never fully closes/)).toBeOnTheScreen();
});

test('a partial verdict renders nothing', async () => {
  await renderTimeline('Madrid', '2027-08-02');

  expect(screen.toJSON()).toBeNull();
});

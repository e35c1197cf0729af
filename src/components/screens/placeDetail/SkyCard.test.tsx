import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findLocation } from '../../../../dev/sampleLocations';
import { renderWithStores } from '../../../../test/renderWithStores';
import { getEclipse } from '@/db/eclipses';
import * as limbProfiles from '@/db/limbProfiles';
import { getCircumstances } from '@/services/verdict/circumstances';

import { SkyCard } from './SkyCard';

function renderSkyCard(text, eclipseId = '2027-08-02') {
  const [eclipse, location] = [getEclipse(eclipseId), findLocation(text)];
  const { visible } = getCircumstances(eclipse, location);
  return renderWithStores(<SkyCard eclipse={eclipse} location={location} visible={visible} />);
}

async function dragSlider(fraction) {
  fireEvent(screen.getByTestId('sliderTrack'), 'layout', {
    nativeEvent: { layout: { width: 324 } },
  });
  const event = { x: 12 + 300 * fraction };
  fireGestureHandler(getByGestureTestId('sliderPan'), [event, event, event]);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

afterEach(() => jest.restoreAllMocks());

test('the drawing at the maximum does not load the limb profiles', async () => {
  const getLimbProfiles = jest.spyOn(limbProfiles, 'getLimbProfiles');

  await renderSkyCard('Cádiz');

  expect(getLimbProfiles).not.toHaveBeenCalled();
});

test('a drag to the seconds before C2 shows Baily’s beads', async () => {
  await renderSkyCard('Cádiz');

  await dragSlider(0.31);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^10:45:2\d, Baily’s beads$/,
  });
});

test('annularity behind the skyline is labelled as hidden', async () => {
  await renderSkyCard('Barcelona', '2028-01-26');

  expect(screen.getByText('The ring, hidden', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('beads behind the skyline are not named', async () => {
  await renderSkyCard('Vilamalla', '2028-01-26');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /° high · WSW$/ });
});

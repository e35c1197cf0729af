import { screen } from '@testing-library/react-native';

import { findLocation } from '../../dev/sampleLocations';
import { pressButton, renderApp } from '../renderApp';
import { openFromSearch } from '../searchSteps';

function renderSevilla() {
  const params = { location: findLocation('Sevilla'), eclipseId: '2028-01-26' };
  return renderApp({ routes: [{ name: 'PlaceDetail', params }] });
}

test('a shared message pasted into Search opens the same town and eclipse', async () => {
  const { shareSheet } = await renderSevilla();
  await pressButton('Share');
  await pressButton('Back');

  await openFromSearch(shareSheet.sharedTexts[0], /^Sevill/);

  expect(screen.getByRole('heading', { name: 'Annular' })).toBeOnTheScreen();
});

test('the calendar event is for the eclipse that Place Detail shows', async () => {
  const { calendar } = await renderSevilla();
  await pressButton('Add to calendar');
  expect(new Date(calendar.events[0].startMs).toISOString()).toMatch(/^2028-01-26T15:3/);
});

test('Directions opens the maps app at the town', async () => {
  const { linking } = await renderSevilla();
  await pressButton('Directions');
  expect(linking.openedUrls).toEqual([expect.stringMatching(/^geo:37\.3\d+,-5\.9\d+\?q=/)]);
});

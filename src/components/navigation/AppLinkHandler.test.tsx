import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../test/renderApp';

const SEVILLA_2028_LINK = 'umbrario://place?lat=37.39&lon=-5.99&eclipse=2028-01-26';
const SEVILLA_COORDINATES = /37\.3900°\sN, 5\.9900°\sW/;

test('a link at a cold start opens its location', async () => {
  await renderApp({ scenario: { incomingUrl: SEVILLA_2028_LINK } });
  expect(screen.getByRole('button', { name: SEVILLA_COORDINATES })).toBeOnTheScreen();
});

test('a link that arrives while the app runs opens its eclipse', async () => {
  const { changeScenario } = await renderApp();
  await changeScenario({ incomingUrl: SEVILLA_2028_LINK });
  expect(screen.getByText('Ring begins')).toBeOnTheScreen();
});

test('a change of language does not open the launch link again', async () => {
  const { changeScenario } = await renderApp({ scenario: { incomingUrl: SEVILLA_2028_LINK } });
  await pressButton('Back');
  await changeScenario({ languageCode: 'es' });
  expect(screen.queryAllByText(/37,3900°/)).toEqual([]);
});

test.each([
  ['umbrario://place?lat=37.39', /^The link is incomplete or damaged/],
  ['umbrario:%%%', /^The link is incomplete or damaged/],
  ['umbrario://place?lat=137.39&lon=-5.99', /^Latitude 137.39 is out of range/],
])('%s shows a message', async (incomingUrl, expectedMessage) => {
  await renderApp({ scenario: { incomingUrl } });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each(['umbrario://', 'exp://127.0.0.1:8081'])('%s shows no message', async (incomingUrl) => {
  await renderApp({ scenario: { incomingUrl } });
  expect(screen.queryByText(/^The link is/)).toBeNull();
});

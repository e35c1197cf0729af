import { screen } from '@testing-library/react-native';

import { createGuideLaunch, createGuideSample } from '../../dev/guideSamples';
import { renderApp } from '../renderApp';
import { runClock } from '../runClock';
import { MS_PER_MINUTE } from '@/utils/time';

const seville = createGuideSample('Sevilla', '2028-01-26');

it.each(['Guide', 'PlaceDetail'] as const)(
  'acceptance check 10: at an annular maximum, %s says that there is no safe moment and never "glasses off"',
  async (routeName) => {
    await renderApp(createGuideLaunch(seville, seville.peakMs, {}, routeName));

    expect(screen.getByText(/annular eclipse has no safe moment without them/)).toBeOnTheScreen();
    expect(screen.queryByText(/glasses off/i)).toBeNull();
  },
);

it('acceptance check 10: the voice never says "glasses off" during annularity', async () => {
  const app = await renderApp(createGuideLaunch(seville, seville.peakMs - 4 * MS_PER_MINUTE));
  await runClock(8 * MS_PER_MINUTE);

  const speech = app.speechSynthesizer.utterances.map(({ text }) => text).join('\n');
  expect(speech).toContain('The ring has formed. Keep your glasses on. There is no safe moment');
  expect(speech).not.toMatch(/glasses off/i);
});

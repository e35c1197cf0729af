import { findWidgetEntry } from '../../dev/standIns/fakeWidgetPublisher';
import { TARIFA } from '../alertFixtures';
import { pressButton, renderApp } from '../renderApp';
import { getEclipse } from '@/db/eclipses';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { getCircumstances } from '@/services/verdict/circumstances';

test('acceptance check 12: the widget names the next contact and changes after each', async () => {
  const { widgetPublisher, clock } = await renderApp({
    savedPlaces: [{ location: TARIFA }],
    scenario: { time: '2027-08-02T05:00:00Z' },
  });
  const eclipse = getEclipse('2027-08-02');
  const { events } = getCircumstances(eclipse, TARIFA).visible!;
  // Sunlight can return before C3, so the end of the unfiltered interval replaces it.
  const { endMs } = getUnfilteredInterval(eclipse, TARIFA)!;
  const contactTimesMs = events.map(({ name, timeMs }) =>
    Math.round(name === 'c3' ? endMs : timeMs),
  );

  const shownEntries = [clock.getTimeMs(), ...contactTimesMs].map((timeMs) =>
    findWidgetEntry(widgetPublisher.timeline.getState(), timeMs),
  );
  expect(shownEntries).toMatchObject([
    { title: 'Tarifa', caption: 'Eclipse begins', countdownEndMs: contactTimesMs[0] },
    { caption: 'Totality begins', countdownEndMs: contactTimesMs[1] },
    { caption: 'Maximum', countdownEndMs: contactTimesMs[2] },
    { caption: 'Glasses back on', countdownEndMs: contactTimesMs[3] },
    { caption: 'Eclipse ends', countdownEndMs: contactTimesMs[4] },
    { value: 'Ended' },
  ]);
});

test('the widget follows the first saved place', async () => {
  const { widgetPublisher } = await renderApp({
    routes: [{ name: 'PlaceDetail', params: { location: TARIFA } }],
  });
  expect(widgetPublisher.timeline.getState()[0].title).toBe('No place saved');
  await pressButton('Save place');
  expect(widgetPublisher.timeline.getState()[0]).toMatchObject({ title: 'Tarifa', value: '204' });
});

test("the widget is in the app's language", async () => {
  const { widgetPublisher } = await renderApp({ settings: { language: 'es' } });
  expect(widgetPublisher.timeline.getState()[0].caption).toBe('días para el eclipse');
});

test('the widget is published again on a foreground event', async () => {
  const { widgetPublisher, changeScenario } = await renderApp({
    savedPlaces: [{ location: TARIFA }],
  });
  await changeScenario({ time: '2027-01-20T12:00:00Z' });
  expect(widgetPublisher.timeline.getState()[0].value).toBe('194');
});

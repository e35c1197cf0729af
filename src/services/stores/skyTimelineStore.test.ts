import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';
import { getCircumstances } from '@/services/verdict/circumstances';

import { createSkyTimelineStore } from './skyTimelineStore';

/** A store whose drag has just begun, at a tenth of the slider. */
function startDrag() {
  const [eclipse, location] = [getEclipse('2027-08-02'), findLocation('Cádiz')];
  const { visible } = getCircumstances(eclipse, location);
  const timeline = createSkyTimelineStore(eclipse, location, visible, { playTick: jest.fn() });
  timeline.selectFraction(0.1);
  return timeline;
}

beforeEach(() => jest.useFakeTimers());

test('the drawing follows each step of a drag', () => {
  const timeline = startDrag();

  timeline.selectFraction(0.15);

  expect(timeline.getState().moment.position.fraction).toBe(0.15);
});

test('the text skips a step that follows within a frame', () => {
  const timeline = startDrag();

  timeline.selectFraction(0.15);

  expect(timeline.getState().readoutMoment.position.fraction).toBe(0.1);
});

test('the text states the last step once the drag rests', () => {
  const timeline = startDrag();

  timeline.selectFraction(0.15);
  jest.advanceTimersByTime(130);

  expect(timeline.getState().readoutMoment.position.fraction).toBe(0.15);
});

test('the text names an event at once', () => {
  const timeline = startDrag();

  timeline.selectFraction(0);

  expect(timeline.getState().readoutMoment.position.event.name).toBe('c1');
});

test('a step within the partial phase keeps the layout', () => {
  const timeline = startDrag();

  timeline.selectFraction(0.15);

  expect(timeline.getState().layoutMoment.position.fraction).toBe(0.1);
});

test('a step into totality changes the layout', () => {
  const timeline = startDrag();

  timeline.selectFraction(0.5);

  expect(timeline.getState().layoutMoment.scene.coronaOpacity).toBe(1);
});

test('a step out of totality removes the corona from the layout', () => {
  const timeline = startDrag();

  timeline.selectFraction(0.5);
  timeline.selectFraction(0.9);

  expect(timeline.getState().layoutMoment.scene.coronaOpacity).toBe(0);
});

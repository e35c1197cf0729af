import { findLocation } from '../../dev/sampleLocations';
import { scrollToElement } from '../browser/appPage';

import type { Scene } from './scene';

const THUMB_SIZE = 24;

function createScene(name: string, text: string, eclipseId: string): Scene {
  return {
    name: `sky-${name}`,
    routes: [{ name: 'PlaceDetail', params: { location: findLocation(text), eclipseId } }],
  };
}

function createSliderScene(name: string, text: string, eclipseId: string, fraction: number): Scene {
  return {
    ...createScene(name, text, eclipseId),
    async runSteps(page) {
      const slider = page.getByRole('slider');
      const trackWidth = (await slider.evaluate((element) => element.clientWidth)) - THUMB_SIZE;
      await slider.tap({ position: { x: THUMB_SIZE / 2 + trackWidth * fraction, y: 22 } });
    },
  };
}

function createTimelineScene(name: string, text: string, eclipseId: string): Scene {
  return {
    ...createScene(`timeline-${name}`, text, eclipseId),
    async runSteps(page, t) {
      const titles = [t('sky.timelineTitle.total'), t('sky.timelineTitle.annular')];
      const heading = page.getByRole('heading', { name: new RegExp(titles.join('|')) });
      await scrollToElement(page, heading);
      await heading.evaluate((element) => element.scrollIntoView());
    },
  };
}

export const scenes: Scene[] = [
  createSliderScene('partial', 'Cádiz', '2027-08-02', 0.15),
  createSliderScene('diamond-ring', 'Cádiz', '2027-08-02', 0.25),
  createSliderScene('beads', 'Cádiz', '2027-08-02', 0.31),
  createSliderScene('broken-ring', 'Sevilla', '2028-01-26', 0.315),
  createSliderScene('setting', 'Barcelona', '2028-01-26', 0.38),
  createTimelineScene('total', 'Cádiz', '2027-08-02'),
  createTimelineScene('near-limit', '43.69, -3.7', '2026-08-12'),
  createTimelineScene('annular', 'Sevilla', '2028-01-26'),
  createTimelineScene('limb-absent', '40.424, -3', '2028-01-26'),
];

import { interpolateColor } from 'react-native-reanimated';

import type { SkyScene } from '@/services/verdict/skyScene';

/** Where each colour of a palette lies between the top of the drawing and the horizon. */
export const SKY_STOP_OFFSETS = [0, 0.5, 0.82, 1];

const BRIGHTNESS_STEPS = [0, 0.3, 1];
/** For each stop: its colour in totality, in deep partial eclipse and in full daylight. */
const HIGH_SUN_PALETTE = [
  ['#05071A', '#111E4A', '#1F55A3'],
  ['#0C1233', '#1C3268', '#3571BF'],
  ['#1A1C44', '#2F4A80', '#5C97D6'],
  ['#5E4050', '#4F5F8C', '#8DBBE6'],
];
const LOW_SUN_PALETTE = [
  ['#070920', '#1C2150', '#2C4288'],
  ['#161638', '#553C6E', '#7A6498'],
  ['#4A2A44', '#B85A58', '#E08A66'],
  ['#B0582F', '#F08A40', '#FFB85C'],
];

export function getSkyColors({ brightness, sunsetTint }: SkyScene): string[] {
  return SKY_STOP_OFFSETS.map((_, index) =>
    interpolateColor(
      sunsetTint,
      [0, 1],
      [HIGH_SUN_PALETTE, LOW_SUN_PALETTE].map((palette) =>
        interpolateColor(brightness, BRIGHTNESS_STEPS, palette[index]),
      ),
    ),
  );
}

export function getSunColor({ sunsetTint }: SkyScene): string {
  return interpolateColor(sunsetTint, [0, 1], ['#FFF6D8', '#FFE2A6']);
}

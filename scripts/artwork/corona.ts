import { interpolateLinear } from '@/utils/math';

/** Long streamers: position angle and half-width in radians, and relative brightness. */
const STREAMERS = [
  { angle: -0.5, halfWidth: 0.3, brightness: 1 },
  { angle: 0.22, halfWidth: 0.2, brightness: 0.6 },
  { angle: 1.05, halfWidth: 0.16, brightness: 0.3 },
  { angle: 2.55, halfWidth: 0.27, brightness: 0.95 },
  { angle: 3.3, halfWidth: 0.22, brightness: 0.65 },
  { angle: 4.3, halfWidth: 0.15, brightness: 0.28 },
];
const EQUATOR_ANGLE = -0.25;

/** A repeatable pseudo-random value from 0 to 1. */
function hashInteger(value: number): number {
  const scrambled = Math.sin(value * 127.1) * 43758.5453;
  return scrambled - Math.floor(scrambled);
}

/** Smooth value noise around a circle with `cellCount` cells, from -1 to 1. */
function sampleAngularNoise(angle: number, cellCount: number): number {
  const position = (angle / (2 * Math.PI) + 2) * cellCount;
  const cell = Math.floor(position);
  const blend = (1 - Math.cos((position - cell) * Math.PI)) / 2;
  const [start, end] = [cell, cell + 1].map((index) =>
    hashInteger((index % cellCount) + cellCount),
  );
  return 2 * interpolateLinear(start, end, blend) - 1;
}

/** The corona's brightness from 0 to 1 at a point given in solar radii. */
export function computeCoronaBrightness(x: number, y: number): number {
  const height = Math.max(0, Math.hypot(x, y) - 1);
  const directAngle = Math.atan2(y, x);
  // Rays bend towards the solar equator as they rise, like the field lines that shape them.
  const angle =
    directAngle + 0.2 * Math.sin(2 * (directAngle - EQUATOR_ANGLE)) * (1 - Math.exp(-height));

  const streamerBrightness = STREAMERS.reduce((sum, streamer) => {
    const offset = Math.atan2(Math.sin(angle - streamer.angle), Math.cos(angle - streamer.angle));
    const halfWidth = streamer.halfWidth * (0.75 + 0.9 * Math.exp(-height));
    return sum + streamer.brightness * Math.exp(-((offset / halfWidth) ** 2));
  }, 0);
  const rayContrast =
    0.2 * sampleAngularNoise(angle, 41) +
    0.16 * sampleAngularNoise(angle, 113) +
    0.11 * sampleAngularNoise(angle, 290);
  const rays = 1 + rayContrast * Math.min(1, 0.3 + height * 4);

  const innerGlow = 1.5 * Math.exp(-height / 0.05) + 1.15 * Math.exp(-height / 0.2) * rays;
  const outerGlow =
    (0.34 * Math.exp(-height / 0.42) + 0.62 * streamerBrightness * Math.exp(-height / 0.62)) * rays;
  return 1 - Math.exp(-(innerGlow + outerGlow));
}

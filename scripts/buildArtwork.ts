// Draws the corona, the app icons and the splash image into assets/.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { CORONA_EXTENT } from '@/components/sky/coronaExtent';
import { clamp, interpolateLinear } from '@/utils/math';

import { computeCoronaBrightness } from './artwork/corona';

type Rgb = [red: number, green: number, blue: number];
type Rgba = [...Rgb, opacity: number];
/** The colour at a point given in solar radii; `pixelSize` is in the same unit. */
type Shader = (x: number, y: number, pixelSize: number) => Rgba;

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const BACKGROUND_COLOR: Rgb = [9, 12, 24];
const MOON_COLOR: Rgb = [3, 5, 11];
const INNER_CORONA_COLOR: Rgb = [255, 250, 236];
const MID_CORONA_COLOR: Rgb = [246, 205, 128];
const OUTER_CORONA_COLOR: Rgb = [198, 204, 235];
/** The last bead of sunlight, on the upper right limb. */
const BEAD = { x: 0.72, y: -0.72 };

function mixColors(start: Rgb, end: Rgb, fraction: number): Rgb {
  return start.map((channel, index) =>
    interpolateLinear(channel, end[index], clamp(fraction, 0, 1)),
  ) as Rgb;
}

/** Alpha compositing of `top` over `bottom`. */
function compositeColors(top: Rgba, bottom: Rgba): Rgba {
  const opacity = top[3] + bottom[3] * (1 - top[3]);
  const topShare = opacity === 0 ? 0 : top[3] / opacity;
  return [...mixColors(bottom.slice(0, 3) as Rgb, top.slice(0, 3) as Rgb, topShare), opacity];
}

/** How much of a pixel lies inside an edge that is `depth` beyond its centre. */
function computeCoverage(depth: number, pixelSize: number): number {
  return clamp(depth / pixelSize + 0.5, 0, 1);
}

function shadeCorona(x: number, y: number, extent: number, tintOffset: number): Rgba {
  const radius = Math.hypot(x, y);
  const brightness = computeCoronaBrightness(x, y);
  const edgeFade = clamp((extent - radius) / (0.45 * extent), 0, 1) ** 1.5;
  const tint = mixColors(OUTER_CORONA_COLOR, MID_CORONA_COLOR, tintOffset + 0.75 * brightness);
  return [
    ...mixColors(tint, INNER_CORONA_COLOR, (brightness - 0.35) / 0.55),
    radius < 0.9 ? 0 : brightness * edgeFade,
  ];
}

function createEmblemShader(extent: number): Shader {
  return (x, y, pixelSize) => {
    const moon: Rgba = [...MOON_COLOR, computeCoverage(1 - Math.hypot(x, y), pixelSize)];
    const beadDistance = Math.hypot(x - BEAD.x, y - BEAD.y);
    const glare = Math.min(
      1,
      1.5 * Math.exp(-((beadDistance / 0.2) ** 2)) + 0.8 * Math.exp(-beadDistance / 0.2),
    );
    const bead: Rgba = [...mixColors(MID_CORONA_COLOR, INNER_CORONA_COLOR, glare), glare];
    return compositeColors(bead, compositeColors(moon, shadeCorona(x, y, extent, 0.7)));
  };
}

const shadeSilhouette: Shader = (x, y, pixelSize) => {
  const ringDepth = 0.11 - Math.abs(Math.hypot(x, y) - 1);
  const beadDepth = 0.32 - Math.hypot(x - BEAD.x, y - BEAD.y);
  return [255, 255, 255, computeCoverage(Math.max(ringDepth, beadDepth), pixelSize)];
};

const shadeIcon: Shader = (x, y, pixelSize) =>
  compositeColors(createEmblemShader(3)(x, y, pixelSize), [...BACKGROUND_COLOR, 1]);

/** Writes a square image whose edges are `extent` solar radii from its centre. */
function writeImage(fileName: string, size: number, extent: number, shade: Shader): void {
  const image = new PNG({ width: size, height: size });
  const pixelSize = (2 * extent) / size;
  for (let index = 0; index < size * size; index++) {
    const x = ((index % size) + 0.5) * pixelSize - extent;
    const y = (Math.floor(index / size) + 0.5) * pixelSize - extent;
    const [red, green, blue, opacity] = shade(x, y, pixelSize);
    image.data.set([red, green, blue, opacity * 255].map(Math.round), index * 4);
  }
  writeFileSync(path.join(ASSET_DIRECTORY, fileName), PNG.sync.write(image));
}

mkdirSync(ASSET_DIRECTORY, { recursive: true });
writeImage('corona.png', 1024, CORONA_EXTENT, (x, y) => shadeCorona(x, y, CORONA_EXTENT, 0));
writeImage('icon.png', 1024, 1.9, shadeIcon);
// Android masks an adaptive icon to its central two thirds.
writeImage('adaptive-icon.png', 1024, 2.85, createEmblemShader(2.85));
writeImage('monochrome-icon.png', 1024, 2.85, shadeSilhouette);
writeImage('notification-icon.png', 96, 1.3, shadeSilhouette);
writeImage('splash-icon.png', 1024, 2.6, createEmblemShader(2.6));

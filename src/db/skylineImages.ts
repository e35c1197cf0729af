import memoize from 'memoize';

import type { GeoBounds } from './gazetteerFormat';

/**
 * The skyline's view as indexed-colour PNG tiles. Every part is base64 of a multiple of three
 * bytes, so that `header`, a palette and a tile's `body` concatenate to one PNG file.
 */
export interface SkylineImages {
  header: string;
  palettes: { dark: string; light: string };
  /** `detail` has one pixel per cell of the skyline grid. */
  levels: Record<'overview' | 'detail', SkylineTile[]>;
}

export interface SkylineTile {
  id: string;
  bounds: GeoBounds;
  body: string;
}

export const loadSkylineImages = memoize((): SkylineImages =>
  require('../../data/generated/skylineImages.json'),
);

/** A PNG file in base64. */
export function getSkylineTilePng({ body }: SkylineTile, isDark: boolean): string {
  const { header, palettes } = loadSkylineImages();
  return header + palettes[isDark ? 'dark' : 'light'] + body;
}

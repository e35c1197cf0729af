import { toByteArray } from 'base64-js';
import { inflateSync } from 'fflate';
import memoize from 'memoize';

import profileLoaders from '../../data/generated/limbProfiles';

/** Sample `i` lies at a position angle of `i / 10` degrees, from north through east. */
export const LIMB_SAMPLE_COUNT = 3600;

/** Heights are measured from this radius about the Moon's centre of mass. */
export const LIMB_DATUM_RADIUS_KM = 1737.4;

export const LIMB_HEIGHT_UNIT_M = 20;

/** The Moon's silhouette at one instant, as it is stored. */
export interface LimbProfile {
  /** Hours of Terrestrial Time from the reference hour of the Besselian elements. */
  hoursFromT0: number;
  /** In `LIMB_HEIGHT_UNIT_M`. */
  firstHeight: number;
  /** Base64 of deflated signed bytes: each sample's height minus that of the previous sample. */
  heightDeltas: string;
}

/** The profiles of a central eclipse in time order, loaded on first use. */
export function getLimbProfiles(eclipseId: string): LimbProfile[] {
  const loadProfiles = profileLoaders.get(eclipseId);
  if (!loadProfiles) throw new Error(`No limb profiles for eclipseId "${eclipseId}"`);
  return loadProfiles() as LimbProfile[];
}

function decodeHeights({ firstHeight, heightDeltas }: LimbProfile): Int16Array {
  const deltas = inflateSync(toByteArray(heightDeltas), { out: new Uint8Array(LIMB_SAMPLE_COUNT) });
  const heights = new Int16Array(new Int8Array(deltas.buffer));
  heights[0] = firstHeight;
  for (let index = 1; index < LIMB_SAMPLE_COUNT; index++) heights[index] += heights[index - 1];
  return heights;
}

/** The height of each sample in `LIMB_HEIGHT_UNIT_M`, decoded on first use. */
export const getLimbHeights = memoize(decodeHeights, { cache: new WeakMap() });

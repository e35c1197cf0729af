import type { Eclipse } from '@/db/eclipses';
import { getSkylineAltitudeDeg } from '@/db/skyline';
import { computeSunlightArcs, type SunlightArc } from '@/services/eclipse/bailysBeads';
import { computeSkyState } from '@/services/eclipse/skyState';
import type { SkyState } from '@/services/eclipse/types';
import { isLevelHorizon } from '@/services/skyline/skylineView';
import { clamp, interpolateLinear } from '@/utils/math';

import { getCircumstances, type VerdictLocation } from './circumstances';

const SUN_ANGULAR_RADIUS_DEG = 0.267;
/** A hidden Sun is drawn at most this many solar radii below the skyline. */
const MAX_SUN_DEPTH = 1.45;
/** Below this altitude the sky takes on sunset colours. */
const SUNSET_COLOR_ALTITUDE_DEG = 11;
/** The corona fades in, and the last sunlight glares, above this obscuration. */
const DIAMOND_RING_OBSCURATION = 0.997;
/** The corona's greatest opacity while any sunlight remains. */
const MAX_SUNLIT_CORONA_OPACITY = 0.6;
/** Sunlight of this height above the limb has the full glare. */
const FULL_GLARE_HEIGHT_KM = 7;
const MIN_GLARE_SCALE = 0.25;
/** The width of sunlight, in solar radii, that is drawn where totality is not listed. */
const MIN_CRESCENT_WIDTH = 0.014;

/** The glare of the last or the first sunlight on the Moon's edge. */
export interface Glare {
  /** Clockwise from the zenith. */
  angleRad: number;
  opacity: number;
  scale: number;
}

/** What the sky drawing shows. Lengths are in solar radii from the Sun's centre, with y down. */
export interface SkyScene {
  sky: SkyState;
  moon: { x: number; y: number; radius: number };
  /** The skyline where it is known, else the level horizon. */
  horizonY: number;
  /** Null where the skyline is level or unknown. */
  skylineAltitudeDeg: number | null;
  /** Present around C2 and C3. The angles run clockwise from the zenith. */
  sunlightArcs: SunlightArc[] | null;
  glare: Glare | null;
  /** The remaining values run from 0 to 1. This one is 1 in daylight and 0 in totality. */
  brightness: number;
  sunsetTint: number;
  /** 1 only while no sunlight passes the real Moon. */
  coronaOpacity: number;
}

function rotateArc(arc: SunlightArc, { parallacticAngleRad }: SkyState): SunlightArc {
  return {
    startRad: parallacticAngleRad - arc.endRad,
    endRad: parallacticAngleRad - arc.startRad,
    peakRad: parallacticAngleRad - arc.peakRad,
    peakHeightKm: arc.peakHeightKm,
  };
}

/** The Moon as it is drawn. Unless `isTotalityListed`, it leaves a thin crescent. */
export function computeMoonDisc(sky: SkyState, isTotalityListed: boolean): SkyScene['moon'] {
  const trueSeparation = Math.hypot(sky.moonOffsetRight, sky.moonOffsetUp);
  const separation = isTotalityListed
    ? trueSeparation
    : Math.max(trueSeparation, sky.moonRadius - 1 + MIN_CRESCENT_WIDTH);
  const angleRad = Math.atan2(-sky.moonOffsetUp, sky.moonOffsetRight);
  return {
    x: separation * Math.cos(angleRad),
    y: separation * Math.sin(angleRad),
    radius: sky.moonRadius,
  };
}

function computeGlare(sky: SkyState, arcs: SunlightArc[] | null, opacity: number): Glare {
  if (!arcs) {
    return { angleRad: Math.atan2(-sky.moonOffsetRight, -sky.moonOffsetUp), opacity, scale: 1 };
  }
  const { peakRad, peakHeightKm } = arcs.reduce((highest, arc) =>
    arc.peakHeightKm > highest.peakHeightKm ? arc : highest,
  );
  const scale = interpolateLinear(
    MIN_GLARE_SCALE,
    1,
    Math.min(1, peakHeightKm / FULL_GLARE_HEIGHT_KM) ** 2,
  );
  return { angleRad: peakRad, opacity, scale };
}

function findRaisedSkylineDeg(eclipse: Eclipse, location: VerdictLocation): number | null {
  const altitudeDeg = getSkylineAltitudeDeg(eclipse.id, location);
  return altitudeDeg === null || isLevelHorizon(altitudeDeg) ? null : altitudeDeg;
}

/** It loads the limb profiles only for a time within seconds of a listed C2 or C3. */
export function computeSkyScene(
  eclipse: Eclipse,
  location: VerdictLocation,
  timeMs: number,
): SkyScene {
  const sky = computeSkyState(eclipse, location, timeMs);
  const { centralPhase } = getCircumstances(eclipse, location);
  const isTotalityListed = centralPhase?.type === 'total';
  const arcs = centralPhase && computeSunlightArcs(eclipse, location, timeMs);
  const sunlightArcs = arcs && arcs.map((arc) => rotateArc(arc, sky));
  const isSunCovered = isTotalityListed && (arcs ? arcs.length === 0 : sky.magnitude > 1);

  const diamondRingProgress = clamp(
    (sky.obscuration - DIAMOND_RING_OBSCURATION) / (1 - DIAMOND_RING_OBSCURATION),
    0,
    1,
  );
  const hasGlare = diamondRingProgress > 0 && !isSunCovered && arcs?.length !== 0;
  const sunlitCoronaOpacity = isTotalityListed
    ? MAX_SUNLIT_CORONA_OPACITY * diamondRingProgress ** 2
    : 0;
  const skylineAltitudeDeg = findRaisedSkylineDeg(eclipse, location);
  const clearanceDeg = sky.apparentAltitudeDeg - (skylineAltitudeDeg ?? 0);
  const twilightFactor = clamp(1 + (sky.altitudeDeg + 1) / 8, 0, 1);
  return {
    sky,
    moon: computeMoonDisc(sky, isTotalityListed),
    horizonY: Math.max(-MAX_SUN_DEPTH, clearanceDeg / SUN_ANGULAR_RADIUS_DEG),
    skylineAltitudeDeg,
    sunlightArcs,
    glare: hasGlare ? computeGlare(sky, sunlightArcs, diamondRingProgress) : null,
    // Perceived lightness is about the cube root of the luminance.
    brightness: Math.cbrt(1 - sky.obscuration) * twilightFactor,
    sunsetTint: clamp(1 - sky.apparentAltitudeDeg / SUNSET_COLOR_ALTITUDE_DEG, 0, 1),
    coronaOpacity: isSunCovered ? 1 : sunlitCoronaOpacity,
  };
}

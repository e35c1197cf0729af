import type { GeomagneticField } from '@/services/compass/geomagneticField';
import type { RawMeasurements, SensorPlatform } from '@/services/compass/sensorSample';
import { RADIANS_PER_DEGREE } from '@/utils/geodesy';
import type { Vector } from '@/utils/vector';

/** A flat phone with its top edge to magnetic north is turned, then rolled, then tilted. */
export interface PhonePose {
  /** Clockwise from magnetic north. */
  headingDeg: number;
  /** Raises the top edge. */
  tiltDeg: number;
  /** Lowers the right edge, about the horizontal direction that the user faces. */
  rollDeg?: number;
}

function rotatePair(first: number, second: number, angleDeg: number): [number, number] {
  const sin = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return [first * cos - second * sin, first * sin + second * cos];
}

/** Expresses a vector in the magnetic meridian plane in the phone's axes. */
function convertToPhoneAxes(north: number, up: number, pose: PhonePose): Vector {
  const [right, forward] = rotatePair(0, north, pose.headingDeg);
  const [x, rolledUp] = rotatePair(right, up, pose.rollDeg ?? 0);
  const [y, z] = rotatePair(forward, rolledUp, -pose.tiltDeg);
  return { x, y, z };
}

/** What the sensors of a phone at rest report on `platform`. */
export function synthesizeMeasurements(
  platform: SensorPlatform,
  pose: PhonePose,
  field: Pick<GeomagneticField, 'inclinationDeg' | 'strengthUt'>,
  timestampS: number,
): RawMeasurements {
  const [northUt, upUt] = rotatePair(field.strengthUt, 0, -field.inclinationDeg);
  return {
    accelerationG: convertToPhoneAxes(0, platform === 'ios' ? -1 : 1, pose),
    magneticFieldUt: convertToPhoneAxes(northUt, upUt, pose),
    timestampS,
  };
}

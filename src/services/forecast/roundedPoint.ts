import type { GeoPoint } from '@/utils/geodesy';

/**
 * A position rounded to 0.1°, about 11 km. It keeps nothing of the exact position, and its private
 * member makes the type nominal, so no other value can be passed to a `ForecastClient`.
 */
export class RoundedPoint {
  private readonly tenthsOfDegree: GeoPoint;

  constructor({ latitude, longitude }: GeoPoint) {
    this.tenthsOfDegree = {
      latitude: Math.round(latitude * 10),
      longitude: Math.round(longitude * 10),
    };
  }

  get latitude(): number {
    return this.tenthsOfDegree.latitude / 10;
  }

  get longitude(): number {
    return this.tenthsOfDegree.longitude / 10;
  }

  /** The coordinates as a request carries them, with exactly one decimal place. */
  get queryParameters(): { latitude: string; longitude: string } {
    return { latitude: this.latitude.toFixed(1), longitude: this.longitude.toFixed(1) };
  }

  /** "36.5,-6.3". */
  get key(): string {
    const { latitude, longitude } = this.queryParameters;
    return `${latitude},${longitude}`;
  }
}

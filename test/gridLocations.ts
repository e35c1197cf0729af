import type { ObserverLocation } from '@/db/observerLocation';

/** Distinct locations 2.2 km apart, northwards from the centre line of 2027-08-02 near Tangier. */
export function createGridLocation(index: number): ObserverLocation {
  return {
    latitude: 35.7 + index * 0.02,
    longitude: -5.6,
    elevationM: 0,
    timeZone: 'Europe/Madrid',
    municipalityCode: null,
    municipalityName: null,
    elevationSource: 'default',
    kind: 'coordinates',
    place: null,
    accuracyM: null,
  };
}

export function createGridPlaces(placeCount: number) {
  return Array.from({ length: placeCount }, (_, index) => ({
    location: createGridLocation(index),
    label: `Place ${index}`,
  }));
}

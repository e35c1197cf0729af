import type { MultiLineString } from 'geojson';

import { getEclipse } from '@/db/eclipses';
import { computeMapShadow } from '@/services/map/playback';

import { buildShadowSource } from './shadowSource';

function buildGreatestSource(eclipseId: string) {
  const eclipse = getEclipse(eclipseId);
  return buildShadowSource(computeMapShadow(eclipse, eclipse.greatest.timeMs, true));
}

describe('buildShadowSource', () => {
  it('is empty without a shadow', () => {
    expect(buildShadowSource(null).features).toEqual([]);
  });

  it('has no umbra for a partial eclipse', () => {
    const kinds = buildGreatestSource('2029-01-14').features.map(
      ({ properties }) => properties?.kind,
    );
    expect(kinds).toEqual(['penumbra', 'penumbraOutline']);
  });

  it.each(['2035-09-02', '2026-08-12'])('draws no outline along the antimeridian in %s', (id) => {
    const { coordinates } = buildGreatestSource(id).features[1].geometry as MultiLineString;
    const isOnCut = ([longitude]: number[]) => Math.abs(longitude) === 180;
    expect(coordinates.flat().some(isOnCut)).toBe(true);
    for (const line of coordinates) expect(line.slice(1, -1).filter(isOnCut)).toEqual([]);
    expect(coordinates.flat().filter(([, latitude]) => Math.abs(latitude) === 90)).toEqual([]);
  });
});

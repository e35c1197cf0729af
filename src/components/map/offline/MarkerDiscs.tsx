import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getMarkerStyle } from '@/components/map/mapStyle';
import { buildCirclePath } from '@/components/sky/crescentPath';
import { useTheme } from '@/hooks/useTheme';
import type { MapMarker } from '@/services/map/mapView';
import { getScreenPoint, type Viewport } from '@/services/map/offline/viewport';

const DISC_KINDS = ['savedPlace', 'destination'] as const;

interface MarkerDiscsProps {
  markers: MapMarker[];
  viewport: Viewport;
}

/** Draws saved places and destinations as one path per colour, however many they are. */
export function MarkerDiscs({ markers, viewport }: MarkerDiscsProps): ReactElement[] {
  const theme = useTheme();
  return DISC_KINDS.flatMap((kind) => {
    const discs = markers
      .filter((marker) => marker.kind === kind)
      .map((marker) => ({
        ...getScreenPoint(viewport, marker.point),
        ...getMarkerStyle(theme, marker),
      }));
    if (discs.length === 0) return [];

    const outlinePathData = discs.map(({ x, y, radius }) => buildCirclePath(x, y, radius)).join('');
    const pathDataByColor = new Map<string, string>();
    for (const { x, y, radius, outlineWidth, color } of discs) {
      const pathData = buildCirclePath(x, y, radius - outlineWidth);
      pathDataByColor.set(color, (pathDataByColor.get(color) ?? '') + pathData);
    }
    return [
      <Path
        key={kind}
        testID={`map-marker-${kind}`}
        d={outlinePathData}
        fill={discs[0].outlineColor}
      />,
      ...Array.from(pathDataByColor, ([color, pathData]) => (
        <Path key={`${kind} ${color}`} d={pathData} fill={color} />
      )),
    ];
  });
}

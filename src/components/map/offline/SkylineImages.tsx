import type { ReactElement } from 'react';
import { Image } from 'react-native-svg';

import { getSkylineTilePng } from '@/db/skylineImages';
import { useTheme } from '@/hooks/useTheme';
import type { MapFrame } from '@/services/map/offline/mapFrame';
import { getScreenPoint } from '@/services/map/offline/viewport';

/** Tile edges are rounded to whole points, where antialiasing leaves no seam between tiles. */
export function SkylineImages({ frame }: { frame: MapFrame }): ReactElement[] {
  const { isDark } = useTheme();
  return frame.skylineTiles.map((tile) => {
    const { west, south, east, north } = tile.bounds;
    const northWest = getScreenPoint(frame.viewport, { latitude: north, longitude: west });
    const southEast = getScreenPoint(frame.viewport, { latitude: south, longitude: east });
    const x = Math.round(northWest.x);
    const y = Math.round(northWest.y);
    return (
      <Image
        key={tile.id}
        x={x}
        y={y}
        width={Math.round(southEast.x) - x}
        height={Math.round(southEast.y) - y}
        preserveAspectRatio="none"
        href={{ uri: `data:image/png;base64,${getSkylineTilePng(tile, isDark)}` }}
      />
    );
  });
}

import { ImageSource, RasterLayer } from '@rnmapbox/maps';
import { File, Paths } from 'expo-file-system';
import { type ReactElement, useEffect, useState } from 'react';

import { getSkylineTilePng, type SkylineTile } from '@/db/skylineImages';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/services/map/mapView';
import { projectCamera } from '@/services/map/offline/worldCamera';
import { findSkylineTiles } from '@/services/map/skylineTiles';

import { WATERWAY_LAYER_ID } from './WaterLayers';

/** In points. The tiles are chosen only when the camera is at rest. */
const OVERSCAN = 200;

/** `ImageSource` accepts neither a data URI nor, in an Android release, a bundled asset. */
async function writeTileFile(tile: SkylineTile, isDark: boolean): Promise<string> {
  const file = new File(Paths.cache, `skyline-${tile.id}-${isDark ? 'dark' : 'light'}.png`);
  file.write(getSkylineTilePng(tile, isDark), { encoding: 'base64' });
  return file.uri;
}

interface TileLayerProps extends Pick<MapViewProps, 'onError'> {
  tile: SkylineTile;
}

function TileLayer({ tile, onError }: TileLayerProps): ReactElement | null {
  const { isDark } = useTheme();
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    writeTileFile(tile, isDark).then(setUrl, () => onError?.());
  }, [tile, isDark, onError]);

  if (url === null) return null;
  const { west, south, east, north } = tile.bounds;
  const id = `eclipse-skyline-${tile.id}`;
  return (
    <ImageSource
      id={id}
      url={url}
      coordinates={[
        [west, north],
        [east, north],
        [east, south],
        [west, south],
      ]}
    >
      <RasterLayer id={id} belowLayerID={WATERWAY_LAYER_ID} style={{ rasterFadeDuration: 0 }} />
    </ImageSource>
  );
}

interface SkylineLayersProps extends Pick<MapViewProps, 'camera' | 'size' | 'onError'> {
  eclipseId: string;
}

/** A tile that cannot be written calls `onError`, so that the offline renderer draws the layer. */
export function SkylineLayers(props: SkylineLayersProps): ReactElement[] {
  const { eclipseId, camera, size, onError } = props;
  const viewport = { camera: projectCamera(camera), size, overscan: OVERSCAN };
  return findSkylineTiles(eclipseId, viewport).map((tile) => (
    <TileLayer key={tile.id} tile={tile} onError={onError} />
  ));
}

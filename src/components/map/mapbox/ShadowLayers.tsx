import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import { type ReactElement, useSyncExternalStore } from 'react';

import { getMapStyle } from '@/components/map/mapStyle';
import { useTheme } from '@/hooks/useTheme';
import { buildShadowSource } from '@/services/map/mapbox/shadowSource';
import type { MapViewProps } from '@/services/map/mapView';

import { createFillStyle, createLineStyle } from './layerStyles';

/** Stays mounted without a shadow, which keeps its layers below the markers. */
export function ShadowLayers({ shadowStore }: Pick<MapViewProps, 'shadowStore'>): ReactElement {
  const style = getMapStyle(useTheme());
  const shadow = useSyncExternalStore(shadowStore.subscribe, shadowStore.getState);
  return (
    <ShapeSource id="eclipse-shadow" shape={buildShadowSource(shadow)}>
      {(['penumbra', 'umbra'] as const).flatMap((kind) => [
        <FillLayer
          key={kind}
          id={`eclipse-${kind}`}
          filter={['==', ['get', 'kind'], kind]}
          style={createFillStyle(style[kind])}
        />,
        <LineLayer
          key={`${kind}Outline`}
          id={`eclipse-${kind}Outline`}
          filter={['==', ['get', 'kind'], `${kind}Outline`]}
          style={createLineStyle(style[`${kind}Outline`])}
        />,
      ])}
    </ShapeSource>
  );
}

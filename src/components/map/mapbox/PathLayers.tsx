import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { type ComponentProps, type ReactElement } from 'react';

import { getEclipseMapStyle, type MapStyle } from '@/components/map/mapStyle';
import type { PathFeatureKind } from '@/db/eclipsePaths';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { buildPathSource, type PathSourceProperties } from '@/services/map/mapbox/pathSource';
import type { MapLayerVisibility, MapViewProps } from '@/services/map/mapView';
import { MIN_ZOOM_BY_LAYER, TIME_MARK_STEPS } from '@/services/map/zoomThresholds';

import {
  createFillStyle,
  createLabelStyle,
  createLineLabelStyle,
  createLineStyle,
  createVisibilityStyle,
  type LineLabelPosition,
  SMALL_LABEL_SIZE,
} from './layerStyles';
import { WATERWAY_LAYER_ID } from './WaterLayers';

type Filter = NonNullable<ComponentProps<typeof LineLayer>['filter']>;

function createKindFilter(kind: PathSourceProperties['kind']): Filter {
  return ['==', ['get', 'kind'], kind];
}

/** The lit land lies below the base style's water, roads and labels, and the lines above them. */
function renderBand(style: MapStyle): ReactElement[] {
  return [
    <FillLayer
      key="band"
      id="eclipse-band"
      filter={createKindFilter('pathPolygon')}
      belowLayerID={WATERWAY_LAYER_ID}
      style={createFillStyle({ color: style.bandLand, opacity: 1 })}
    />,
    <FillLayer
      key="bandCore"
      id="eclipse-bandCore"
      filter={createKindFilter('bandCore')}
      belowLayerID={WATERWAY_LAYER_ID}
      style={createFillStyle(style.bandCore)}
    />,
    <FillLayer
      key="limitStrip"
      id="eclipse-limitStrip"
      filter={createKindFilter('limitStrip')}
      minZoomLevel={MIN_ZOOM_BY_LAYER.limitStrip}
      style={createFillStyle(style.limitStrip)}
    />,
    <LineLayer
      key="bandOutline"
      id="eclipse-bandOutline"
      filter={createKindFilter('bandOutline')}
      style={createLineStyle(style.bandOutline)}
    />,
  ];
}

interface LabelledLine {
  kind: PathFeatureKind;
  /** Names the paint and the label colour in `MapStyle`. */
  paint: 'obscurationContour' | 'durationContour' | 'centreLine' | 'limit';
  labelPosition: LineLabelPosition;
  minZoom?: number;
  /** The user's switch for this line. */
  layer?: keyof MapLayerVisibility;
}

/** In drawing order. Mapbox gives the labels of later layers priority in a collision. */
const LINES: LabelledLine[] = [
  {
    kind: 'obscurationContour',
    paint: 'obscurationContour',
    labelPosition: 'on',
    layer: 'obscurationContours',
  },
  {
    kind: 'durationContour',
    paint: 'durationContour',
    labelPosition: 'on',
    minZoom: MIN_ZOOM_BY_LAYER.durationContour,
    layer: 'durationContours',
  },
  {
    kind: 'centreLine',
    paint: 'centreLine',
    labelPosition: 'above',
    minZoom: MIN_ZOOM_BY_LAYER.centreLine,
  },
  { kind: 'northLimit', paint: 'limit', labelPosition: 'above' },
  { kind: 'southLimit', paint: 'limit', labelPosition: 'below' },
];

function renderLines(style: MapStyle, layers: MapLayerVisibility): ReactElement[] {
  return LINES.map(({ kind, paint, minZoom, layer }) => (
    <LineLayer
      key={kind}
      id={`eclipse-${kind}`}
      filter={createKindFilter(kind)}
      minZoomLevel={minZoom}
      style={{
        ...createLineStyle(style[paint]),
        ...createVisibilityStyle(!layer || layers[layer]),
      }}
    />
  ));
}

function renderLineLabels(style: MapStyle, layers: MapLayerVisibility): ReactElement[] {
  return [
    <SymbolLayer
      key="limitStrip-label"
      id="eclipse-limitStrip-label"
      filter={createKindFilter('limitStrip')}
      minZoomLevel={MIN_ZOOM_BY_LAYER.limitStrip}
      style={createLineLabelStyle(style, style.labelColors.limitStrip, 'on')}
    />,
    ...LINES.map(({ kind, paint, labelPosition, minZoom, layer }) => (
      <SymbolLayer
        key={`${kind}-label`}
        id={`eclipse-${kind}-label`}
        filter={createKindFilter(kind)}
        minZoomLevel={minZoom ?? MIN_ZOOM_BY_LAYER.lineLabel}
        style={{
          ...createLineLabelStyle(style, style.labelColors[paint], labelPosition),
          ...createVisibilityStyle(!layer || layers[layer]),
        }}
      />
    )),
  ];
}

/** One pair of layers per step, because a filter sees only whole zoom levels. */
function renderTimeMarks(style: MapStyle, isVisible: boolean): ReactElement[] {
  const visibility = createVisibilityStyle(isVisible);
  return TIME_MARK_STEPS.flatMap(({ minZoom, intervalMinutes }, index) => {
    const id = `eclipse-timeMark-${intervalMinutes}`;
    const zoomRange = { minZoomLevel: minZoom, maxZoomLevel: TIME_MARK_STEPS[index + 1]?.minZoom };
    const filter: Filter = [
      'all',
      createKindFilter('timeMark'),
      ['==', ['%', ['get', 'epochMinute'], intervalMinutes], 0],
    ];
    return [
      <CircleLayer
        key={id}
        id={id}
        filter={filter}
        {...zoomRange}
        style={{
          circleColor: style.timeMark.color,
          circleRadius: style.timeMark.radius,
          ...visibility,
        }}
      />,
      <SymbolLayer
        key={`${id}-label`}
        id={`${id}-label`}
        filter={filter}
        {...zoomRange}
        style={{
          ...createLabelStyle(style, style.labelColors.timeMark, SMALL_LABEL_SIZE),
          textAnchor: 'top',
          textOffset: [0, 0.6],
          ...visibility,
        }}
      />,
    ];
  });
}

/** `ShapeSource` serialises the whole path on each render, so these props must change rarely. */
export function PathLayers({
  eclipse,
  utcOffsetMinutes,
  layers,
}: Pick<MapViewProps, 'eclipse' | 'utcOffsetMinutes' | 'layers'>): ReactElement {
  const style = getEclipseMapStyle(useTheme(), eclipse);
  const format = useFormatter();
  const shape = buildPathSource(eclipse.id, format, utcOffsetMinutes);
  return (
    <ShapeSource id="eclipse-path" shape={shape}>
      {[
        ...renderBand(style),
        ...renderLines(style, layers),
        ...renderTimeMarks(style, layers.timeMarks),
        ...renderLineLabels(style, layers),
      ]}
    </ShapeSource>
  );
}

import { type ReactElement, useId } from 'react';
import { G, Path, Text, Use } from 'react-native-svg';

import { getMapStyle } from '@/components/map/mapStyle';
import { buildCirclePath } from '@/components/sky/crescentPath';
import { FONTS } from '@/components/ui/typography';
import { useTheme } from '@/hooks/useTheme';
import { LABEL_FONTS, type LabelKind, type MapLabel } from '@/services/map/offline/labelLayout';
import { RADIANS_PER_DEGREE } from '@/utils/geodesy';

/** From the middle of Inter's capitals down to its baseline. */
const BASELINE_OFFSET_EM = 0.36;
const DOT_RADII: Partial<Record<LabelKind, number>> = { city: 3.25, town: 2.5, timeMark: 3.25 };
const DOT_OUTLINE_WIDTH = 1;

function formatDotPathData({ kind, dot }: MapLabel): string {
  const radius = DOT_RADII[kind];
  return dot && radius ? buildCirclePath(dot.x, dot.y, radius) : '';
}

function renderText({ kind, text, x, y, angleRad }: MapLabel, index: number): ReactElement {
  return (
    <Text
      key={index}
      x={x}
      y={y + LABEL_FONTS[kind].size * BASELINE_OFFSET_EM}
      transform={angleRad === 0 ? undefined : `rotate(${angleRad / RADIANS_PER_DEGREE} ${x} ${y})`}
    >
      {text}
    </Text>
  );
}

interface LabelGroup {
  key: string;
  /** One of the kinds in `members`, which share its font and colour. */
  kind: LabelKind;
  members: MapLabel[];
}

function groupByPaint(labels: MapLabel[], labelColors: Record<LabelKind, string>): LabelGroup[] {
  const groups = new Map<string, LabelGroup>();
  for (const label of labels) {
    const { kind } = label;
    const key = `${LABEL_FONTS[kind].weight} ${LABEL_FONTS[kind].size} ${labelColors[kind]}`;
    const group = groups.get(key) ?? { key, kind, members: [] };
    group.members.push(label);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** The halos are a stroked `Use` of the texts, because the native renderers have no `paintOrder`. */
export function MapLabels({ labels }: { labels: MapLabel[] }): ReactElement {
  const { labelColors, labelHalo } = getMapStyle(useTheme());
  const textsId = useId();
  const halo = { stroke: labelHalo.color, strokeOpacity: labelHalo.opacity };
  return (
    <>
      <Path
        d={labels.map(formatDotPathData).join('')}
        fill={labelColors.city}
        strokeWidth={DOT_OUTLINE_WIDTH}
        {...halo}
      />
      <Use
        href={`#${textsId}`}
        strokeWidth={2 * labelHalo.width}
        strokeLinejoin="round"
        {...halo}
      />
      <G id={textsId} textAnchor="middle">
        {groupByPaint(labels, labelColors).map(({ key, kind, members }) => (
          <G
            key={key}
            fill={labelColors[kind]}
            fontFamily={FONTS[LABEL_FONTS[kind].weight]}
            fontSize={LABEL_FONTS[kind].size}
          >
            {members.map(renderText)}
          </G>
        ))}
      </G>
    </>
  );
}

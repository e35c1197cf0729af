import { Fragment, type ReactElement } from 'react';
import { Circle, Text, type TextProps } from 'react-native-svg';

import { getMapStyle } from '@/components/map/mapStyle';
import { FONTS } from '@/components/ui/typography';
import { useTheme } from '@/hooks/useTheme';
import { LABEL_FONTS, type MapLabel } from '@/services/map/offline/labelLayout';
import { RADIANS_PER_DEGREE } from '@/utils/geodesy';

/** From the middle of Inter's capitals down to its baseline. */
const BASELINE_OFFSET_EM = 0.36;
const TOWN_DOT_RADII = { city: 2.75, town: 2 };

function getTextProps({ kind, x, y, angleRad }: MapLabel): TextProps {
  const { size, weight } = LABEL_FONTS[kind];
  return {
    x,
    y: y + size * BASELINE_OFFSET_EM,
    transform: angleRad === 0 ? undefined : `rotate(${angleRad / RADIANS_PER_DEGREE} ${x} ${y})`,
    fontFamily: FONTS[weight],
    fontSize: size,
    textAnchor: 'middle',
  };
}

/** Each halo is a stroked copy of its text, because the native renderers have no `paintOrder`. */
export function MapLabels({ labels }: { labels: MapLabel[] }): ReactElement {
  const { labelColors, labelHalo, timeMark } = getMapStyle(useTheme());
  return (
    <>
      {labels.map((label, index) => {
        const { kind, text, dot } = label;
        const textProps = getTextProps(label);
        return (
          <Fragment key={index}>
            {dot && (
              <Circle
                cx={dot.x}
                cy={dot.y}
                r={kind === 'city' || kind === 'town' ? TOWN_DOT_RADII[kind] : timeMark.radius}
                fill={labelColors[kind]}
              />
            )}
            <Text
              {...textProps}
              fill="none"
              stroke={labelHalo.color}
              strokeOpacity={labelHalo.opacity}
              strokeWidth={2 * labelHalo.width}
              strokeLinejoin="round"
            >
              {text}
            </Text>
            <Text {...textProps} fill={labelColors[kind]}>
              {text}
            </Text>
          </Fragment>
        );
      })}
    </>
  );
}

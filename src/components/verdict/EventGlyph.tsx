import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { buildCrescentPath } from '@/components/sky/crescentPath';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useTheme } from '@/hooks/useTheme';
import { computeSkyState } from '@/services/eclipse/skyState';
import { getCircumstances } from '@/services/verdict/circumstances';
import { computeMoonDisc } from '@/services/verdict/skyScene';
import type { VisibleEvent } from '@/services/verdict/types';

import { VerdictGlyph } from './VerdictGlyph';

const SIZE = 28;
const SUN_RADIUS = 11;
/** At this size a first bite and a thin crescent must be exaggerated to be seen. */
const OUTER_CONTACT_SEPARATION = 1.45;
const MIN_CRESCENT_SEPARATION = 0.22;

export interface EventProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  event: VisibleEvent;
}

/** The Sun at one event, turned as the observer sees it. */
export function EventGlyph({ eclipse, location, event }: EventProps): ReactElement {
  const { colors } = useTheme();
  const { centralPhase } = getCircumstances(eclipse, location);
  if (event.name === 'max' && centralPhase)
    return <VerdictGlyph verdict={centralPhase.type} size={SIZE} />;

  const sky = computeSkyState(eclipse, location, event.timeMs);
  const moon = computeMoonDisc(sky, centralPhase?.type === 'total');
  const moonAngle = Math.atan2(moon.y, moon.x);
  const getOffset = (distance: number): { x: number; y: number } => ({
    x: distance * SUN_RADIUS * Math.cos(moonAngle),
    y: distance * SUN_RADIUS * Math.sin(moonAngle),
  });

  function renderCrescent(separation: number, moonRadius: number, color: string): ReactElement {
    const moonDisc = { ...getOffset(separation), radius: moonRadius * SUN_RADIUS };
    return <Path d={buildCrescentPath(SUN_RADIUS, moonDisc)} fill={color} fillRule="evenodd" />;
  }

  function renderShape(): ReactElement {
    switch (event.name) {
      case 'c1':
      case 'c4':
        return renderCrescent(OUTER_CONTACT_SEPARATION, 1, colors.sun);
      case 'max':
        return renderCrescent(
          Math.max(MIN_CRESCENT_SEPARATION, Math.hypot(moon.x, moon.y)),
          1,
          colors.sun,
        );
      case 'c2':
      case 'c3': {
        if (centralPhase?.type === 'annular')
          return renderCrescent(0.16, 0.8, colors.verdictAnnular);
        const bead = getOffset(-0.9);
        return (
          <>
            <Circle r={SUN_RADIUS - 1} fill={colors.moon} stroke={colors.sun} strokeWidth={1.2} />
            <Circle cx={bead.x} cy={bead.y} r={3.6} fill={colors.sun} />
          </>
        );
      }
      case 'sunrise':
      case 'sunset':
        return (
          <>
            <Path d="M-10 4A10 10 0 0 1 10 4Z" fill={colors.verdictAnnular} />
            <Line
              x1={-14}
              x2={14}
              y1={8}
              y2={8}
              stroke={colors.textSecondary}
              strokeWidth={1.8}
              strokeLinecap="round"
            />
          </>
        );
    }
  }

  return (
    <Svg width={SIZE} height={SIZE} viewBox="-16 -16 32 32" aria-hidden>
      {renderShape()}
    </Svg>
  );
}

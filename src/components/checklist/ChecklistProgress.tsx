import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { CHECKLIST_ITEMS } from '@/services/checklist/checklist';

const RADIUS = 42;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface ChecklistProgressProps {
  readyCount: number;
  size: number;
}

/** A ring of sunlight around the Moon, which closes as the items become ready. */
export function ChecklistProgress({ readyCount, size }: ChecklistProgressProps): ReactElement {
  const { colors } = useTheme();
  const ring = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 9 };
  const arcLength = (CIRCUMFERENCE * readyCount) / CHECKLIST_ITEMS.length;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle {...ring} fill={colors.moon} stroke={colors.track} />
      {readyCount > 0 && (
        <Circle
          {...ring}
          stroke={colors.sun}
          strokeLinecap="round"
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      )}
    </Svg>
  );
}

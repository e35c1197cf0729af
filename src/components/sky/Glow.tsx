import { type ReactElement, useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/** Opacity by distance from the centre: steep near the source, with a long tail. */
const FALLOFF = [
  [0, 1],
  [0.15, 0.7],
  [0.3, 0.36],
  [0.5, 0.14],
  [0.75, 0.035],
  [1, 0],
];

interface GlowProps {
  radius: number;
  color: string;
  opacity: number;
}

/** A soft disc of light around the origin of an `Svg`. */
export function Glow({ radius, color, opacity }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          {FALLOFF.map(([offset, stopOpacity]) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={stopOpacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${gradientId})`} opacity={opacity} />
    </>
  );
}

/** The Moon in drawing coordinates, relative to a Sun at the origin. */
export interface MoonDisc {
  x: number;
  y: number;
  radius: number;
}

export function scaleMoonDisc({ x, y, radius }: MoonDisc, factor: number): MoonDisc {
  'worklet';
  return { x: x * factor, y: y * factor, radius: radius * factor };
}

export function buildCirclePath(x: number, y: number, radius: number): string {
  'worklet';
  const arc = `A${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
}

/** The SVG path (even-odd fill) of the part of the Sun that the Moon leaves uncovered. */
export function buildCrescentPath(sunRadius: number, moon: MoonDisc): string {
  'worklet';
  const separation = Math.hypot(moon.x, moon.y);
  if (separation >= sunRadius + moon.radius) return buildCirclePath(0, 0, sunRadius);
  if (separation <= moon.radius - sunRadius) return '';
  if (separation <= sunRadius - moon.radius) {
    return buildCirclePath(0, 0, sunRadius) + buildCirclePath(moon.x, moon.y, moon.radius);
  }

  // The two horns lie on the common chord, at this distance from the Sun's centre.
  const chordDistance = (separation ** 2 + sunRadius ** 2 - moon.radius ** 2) / (2 * separation);
  const halfChord = Math.sqrt(Math.max(0, sunRadius ** 2 - chordDistance ** 2));
  const [unitX, unitY] = [moon.x / separation, moon.y / separation];
  const formatHorn = (side: number): string =>
    `${chordDistance * unitX - side * halfChord * unitY} ${chordDistance * unitY + side * halfChord * unitX}`;
  const isSunArcLarge = Number(chordDistance > 0);
  const isMoonArcLarge = Number(chordDistance > separation);
  return (
    `M${formatHorn(1)}A${sunRadius} ${sunRadius} 0 ${isSunArcLarge} 1 ${formatHorn(-1)}` +
    `A${moon.radius} ${moon.radius} 0 ${isMoonArcLarge} 0 ${formatHorn(1)}Z`
  );
}

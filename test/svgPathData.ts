import type { MapFrame } from '@/services/map/offline/mapFrame';
import type { ScreenLine } from '@/services/map/offline/screenGeometry';

/** The rings of path data that has absolute and relative moves and lines. */
export function parseRings(pathData: string): ScreenLine[] {
  const rings: ScreenLine[] = [];
  let [x, y] = [0, 0];
  for (const [, command, operands] of pathData.matchAll(/([MmLl])([^MmLl]*)/g)) {
    const values = operands.match(/-?[\d.]+/g)?.map(Number) ?? [];
    if (command.toUpperCase() === 'M') rings.push([]);
    for (let index = 0; index < values.length; index += 2) {
      const isRelative = command === command.toLowerCase();
      x = values[index] + (isRelative ? x : 0);
      y = values[index + 1] + (isRelative ? y : 0);
      rings[rings.length - 1].push([x, y]);
    }
  }
  return rings;
}

/** Whether the even-odd rule fills the centre of the view. */
export function isCentreFilled({ viewport }: MapFrame, pathData = '', scale = 1): boolean {
  const x = viewport.size.width / 2 / scale;
  const y = viewport.size.height / 2 / scale;
  const crossings = parseRings(pathData).flatMap((ring) =>
    ring.filter(([endX, endY], index) => {
      const [startX, startY] = ring[(index + ring.length - 1) % ring.length];
      return (
        startY > y !== endY > y && x < startX + ((y - startY) * (endX - startX)) / (endY - startY)
      );
    }),
  );
  return crossings.length % 2 === 1;
}

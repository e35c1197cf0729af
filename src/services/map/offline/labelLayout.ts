import type { BoundingBox } from 'lineclip';

import { type FontWeight, measureTextWidth } from '@/db/basemapGlyphs';

import { createLineObstacles, isCrossingLine } from './lineObstacles';
import type { LabelPosition, LineSection, ScreenLine } from './screenGeometry';
import { isContained, isOverlapping } from './viewport';
import type { ScreenPoint } from './worldCamera';

export const LABEL_FONTS = {
  marker: { size: 13, weight: 'semiBold' },
  sunLine: { size: 12, weight: 'semiBold' },
  city: { size: 13, weight: 'semiBold' },
  town: { size: 11.5, weight: 'medium' },
  limit: { size: 12, weight: 'semiBold' },
  centreLine: { size: 12, weight: 'semiBold' },
  limitStrip: { size: 11, weight: 'semiBold' },
  durationContour: { size: 11, weight: 'medium' },
  obscurationContour: { size: 11, weight: 'medium' },
  timeMark: { size: 11, weight: 'medium' },
} satisfies Record<string, { size: number; weight: FontWeight }>;

export type LabelKind = keyof typeof LABEL_FONTS;

export interface MapLabel extends LabelPosition {
  kind: LabelKind;
  text: string;
  /** The point that the text names, where it is marked with a dot. */
  dot?: ScreenPoint;
}

interface Placement {
  position: LabelPosition;
  boxes: BoundingBox[];
}

const MAX_LABEL_COUNT = 48;
export const DOT_RADIUS = 3;
const TEXT_PADDING = 2;
const POINT_GAP = 3.5;

export function measureLabel(kind: LabelKind, text: string): { width: number; height: number } {
  const { size, weight } = LABEL_FONTS[kind];
  return { width: measureTextWidth(text, size, weight), height: size };
}

export function getSquareAround({ x, y }: ScreenPoint, radius: number): BoundingBox {
  return [x - radius, y - radius, x + radius, y + radius];
}

/** Boxes that cover a rotated rectangle: one if it is level, else one for each short section of it. */
function computeCoveringBoxes(
  position: LabelPosition,
  width: number,
  height: number,
): BoundingBox[] {
  const sectionCount = position.angleRad === 0 ? 1 : Math.ceil(width / height);
  const sectionWidth = width / sectionCount;
  const cos = Math.cos(position.angleRad);
  const sin = Math.sin(position.angleRad);
  const halfWidth = (Math.abs(cos) * sectionWidth + Math.abs(sin) * height) / 2 + TEXT_PADDING;
  const halfHeight = (Math.abs(sin) * sectionWidth + Math.abs(cos) * height) / 2 + TEXT_PADDING;
  const boxes: BoundingBox[] = [];
  for (let index = 0; index < sectionCount; index++) {
    const offset = (index + 0.5) * sectionWidth - width / 2;
    const x = position.x + offset * cos;
    const y = position.y + offset * sin;
    boxes.push([x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight]);
  }
  return boxes;
}

/** Whether a text at `position` overlaps one of `dots`. */
export function isCoveringDot(
  kind: LabelKind,
  text: string,
  position: LabelPosition,
  dots: ScreenPoint[],
): boolean {
  const { width, height } = measureLabel(kind, text);
  return computeCoveringBoxes(position, width + 2 * DOT_RADIUS, height + 2 * DOT_RADIUS).some(
    (box) => dots.some(({ x, y }) => x > box[0] && x < box[2] && y > box[1] && y < box[3]),
  );
}

/** Positions for a level text to the right of a disc, to its left, below it and above it. */
export function listPositionsAround(
  kind: LabelKind,
  text: string,
  { x, y }: ScreenPoint,
  radius: number,
): LabelPosition[] {
  const { width, height } = measureLabel(kind, text);
  const offsetX = radius + POINT_GAP + width / 2;
  const offsetY = radius + POINT_GAP + height / 2;
  return [
    { x: x + offsetX, y, angleRad: 0 },
    { x: x - offsetX, y, angleRad: 0 },
    { x, y: y + offsetY, angleRad: 0 },
    { x, y: y - offsetY, angleRad: 0 },
  ];
}

/** Lazy, because a layout reads `positions` only up to the first that fits. */
export function* filterPositions(
  positions: Iterable<LabelPosition>,
  isAllowed: (position: LabelPosition) => boolean,
): Generator<LabelPosition> {
  for (const position of positions) if (isAllowed(position)) yield position;
}

/** Collects labels in order of priority, and rejects each that would overlap an earlier one. */
export class LabelLayout {
  readonly labels: MapLabel[] = [];
  private readonly occupiedBoxes: BoundingBox[] = [];
  private readonly lineObstacles: LineSection[] = [];

  /** Every label lies wholly inside `area`. */
  constructor(readonly area: BoundingBox) {}

  reserveBox(box: BoundingBox): void {
    this.occupiedBoxes.push(box);
  }

  /** Contour labels never intersect `lines`; other labels do only if no other position is free. */
  avoidLines(lines: ScreenLine[]): void {
    this.lineObstacles.push(...createLineObstacles(lines));
  }

  isFree(box: BoundingBox): boolean {
    if (!isContained(box, this.area)) return false;
    for (const occupiedBox of this.occupiedBoxes) if (isOverlapping(box, occupiedBox)) return false;
    return true;
  }

  /** Adds the label at the first free one of `positions`, and returns whether there was one. */
  addLabel(
    kind: LabelKind,
    text: string,
    positions: Iterable<LabelPosition>,
    dot?: ScreenPoint,
  ): boolean {
    const dotBoxes = dot ? [getSquareAround(dot, DOT_RADIUS)] : [];
    if (this.labels.length >= MAX_LABEL_COUNT || !dotBoxes.every((box) => this.isFree(box))) {
      return false;
    }
    const placement = this.findPlacement(kind, text, positions);
    if (!placement) return false;
    this.occupiedBoxes.push(...placement.boxes, ...dotBoxes);
    this.labels.push({ ...placement.position, kind, text, dot });
    return true;
  }

  private findPlacement(
    kind: LabelKind,
    text: string,
    positions: Iterable<LabelPosition>,
  ): Placement | null {
    const { width, height } = measureLabel(kind, text);
    const mayCrossLine = kind !== 'durationContour' && kind !== 'obscurationContour';
    let crossingPlacement: Placement | null = null;
    for (const position of positions) {
      const boxes = computeCoveringBoxes(position, width, height);
      if (!boxes.every((box) => this.isFree(box))) continue;
      if (!isCrossingLine(position, width, height, this.lineObstacles)) return { position, boxes };
      if (mayCrossLine) crossingPlacement ??= { position, boxes };
    }
    return crossingPlacement;
  }
}

// The published types describe version 2, which is ESM only.
declare module 'lineclip' {
  export type Point = [x: number, y: number];
  export type BoundingBox = [minX: number, minY: number, maxX: number, maxY: number];

  const lineclip: {
    /** Returns the parts of a line that are inside `box`. */
    polyline(points: Point[], box: BoundingBox): Point[][];
    /** Clips a ring by the Sutherland-Hodgman algorithm. */
    polygon(points: Point[], box: BoundingBox): Point[];
  };
  export default lineclip;
}

import type { Position } from 'geojson';

import type { GeoBounds } from '@/db/gazetteerFormat';
import { CELLS_PER_DEGREE, type GridCell } from '@/db/skylineGrid';

/** One byte per grid cell inside `bounds`, whose sides are whole degrees. Every other cell is 0. */
export class CellRaster {
  readonly origin: GridCell;
  readonly columnCount: number;
  readonly rowCount: number;
  readonly values: Uint8Array;

  constructor(readonly bounds: GeoBounds) {
    this.origin = { column: bounds.west * CELLS_PER_DEGREE, row: bounds.south * CELLS_PER_DEGREE };
    this.columnCount = (bounds.east - bounds.west) * CELLS_PER_DEGREE;
    this.rowCount = (bounds.north - bounds.south) * CELLS_PER_DEGREE;
    this.values = new Uint8Array(this.columnCount * this.rowCount);
  }

  /** -1 outside the bounds. */
  private getIndex(cell: GridCell): number {
    const column = cell.column - this.origin.column;
    const row = cell.row - this.origin.row;
    const isInside = column >= 0 && column < this.columnCount && row >= 0 && row < this.rowCount;
    return isInside ? row * this.columnCount + column : -1;
  }

  getValue(cell: GridCell): number {
    const index = this.getIndex(cell);
    return index < 0 ? 0 : this.values[index];
  }

  setValue(cell: GridCell, value: number): void {
    const index = this.getIndex(cell);
    if (index >= 0) this.values[index] = value;
  }
}

/** The cells of a square, row by row from its south-west cell `origin`. */
export function listSquareCells(origin: GridCell, size: number): GridCell[] {
  const cells = [];
  for (let row = origin.row; row < origin.row + size; row++) {
    for (let column = origin.column; column < origin.column + size; column++) {
      cells.push({ column, row });
    }
  }
  return cells;
}

/** The south-west cells of the squares of `size` by `size` cells that cover `bounds`. */
export function listSquareOrigins({ west, south, east, north }: GeoBounds, size: number): GridCell[] {
  const origins = [];
  for (let row = south * CELLS_PER_DEGREE; row < north * CELLS_PER_DEGREE; row += size) {
    for (let column = west * CELLS_PER_DEGREE; column < east * CELLS_PER_DEGREE; column += size) {
      origins.push({ column, row });
    }
  }
  return origins;
}

/** Sets to 1 the cells whose centres are inside `rings`, by the even-odd rule. */
export function rasteriseRings(rings: Position[][], bounds: GeoBounds): CellRaster {
  const raster = new CellRaster(bounds);
  const { origin, columnCount, rowCount, values } = raster;
  const crossingsByRow = Array.from({ length: rowCount }, (): number[] => []);

  for (const ring of rings) {
    // In these coordinates the centres of the cells are integers.
    const vertices = ring.map(([longitude, latitude]) => [
      longitude * CELLS_PER_DEGREE - origin.column - 0.5,
      latitude * CELLS_PER_DEGREE - origin.row - 0.5,
    ]);
    vertices.slice(1).forEach(([x2, y2], index) => {
      const [x1, y1] = vertices[index];
      for (let row = Math.ceil(Math.min(y1, y2)); row < Math.max(y1, y2); row++) {
        crossingsByRow[row]?.push(x1 + ((row - y1) * (x2 - x1)) / (y2 - y1));
      }
    });
  }

  crossingsByRow.forEach((crossings, row) => {
    const columns = crossings.map((x) => Math.max(0, Math.ceil(x))).sort((a, b) => a - b);
    const rowValues = values.subarray(row * columnCount, (row + 1) * columnCount);
    for (let index = 0; index < columns.length; index += 2) {
      rowValues.fill(1, columns[index], columns[index + 1]);
    }
  });
  return raster;
}

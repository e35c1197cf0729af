import type { Column } from '@/services/comparison/sortOrder';

export const TABLE_PADDING = 12;

/** The `place` column takes the remaining width. */
export const COLUMN_WIDTHS: Record<Exclude<Column, 'place'>, number> = {
  duration: 50,
  view: 42,
  cloud: 54,
  distance: 52,
};

/** Five columns must fit a small phone, so figures follow the system's text scale only this far. */
export const MAX_FIGURE_FONT_SCALE = 1.1;

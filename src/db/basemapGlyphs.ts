import memoize from 'memoize';

export type FontWeight = 'medium' | 'semiBold';

/** Advance widths of the label font in ems, indexed by character code. */
export type GlyphWidths = Record<FontWeight, number[]>;

/** Wider than any accented Latin letter, so that a label's box always holds its text. */
const UNLISTED_GLYPH_WIDTH_EM = 1;

const loadGlyphWidths = memoize((): GlyphWidths =>
  require('../../data/generated/basemap/glyphWidths.json'),
);

/** The width of one line of Inter in points, without kerning. */
export function measureTextWidth(text: string, fontSize: number, weight: FontWeight): number {
  const widths = loadGlyphWidths()[weight];
  let widthEm = 0;
  for (let index = 0; index < text.length; index++) {
    widthEm += widths[text.charCodeAt(index)] ?? UNLISTED_GLYPH_WIDTH_EM;
  }
  return widthEm * fontSize;
}

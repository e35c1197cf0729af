import { type Font, openSync } from 'fontkit';

import type { GlyphWidths } from '@/db/basemapGlyphs';

import { writeGeneratedJson } from './generatedFiles';

/** The end of Latin Extended-B. */
const CHAR_CODE_COUNT = 0x250;

function readGlyphWidths(fontModule: string): number[] {
  const font = openSync(require.resolve(`@expo-google-fonts/inter/${fontModule}`)) as Font;
  return Array.from({ length: CHAR_CODE_COUNT }, (_, charCode) =>
    Number((font.glyphForCodePoint(charCode).advanceWidth / font.unitsPerEm).toFixed(3)),
  );
}

const glyphWidths: GlyphWidths = {
  medium: readGlyphWidths('500Medium/Inter_500Medium.ttf'),
  semiBold: readGlyphWidths('600SemiBold/Inter_600SemiBold.ttf'),
};
writeGeneratedJson('basemap/glyphWidths.json', glyphWidths);

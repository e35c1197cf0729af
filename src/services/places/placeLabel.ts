// Hermes has no Intl.Segmenter.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** In grapheme clusters, so that a flag or a letter with combining marks counts once. */
export const MAX_LABEL_LENGTH = 40;

/** Runs of whitespace and control characters, which a paste can bring in. */
const SEPARATOR_PATTERN = /[\s\p{Cc}]+/gu;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export interface ParsedLabel {
  /** The text on one line, trimmed. */
  label: string;
  length: number;
  error: 'empty' | 'tooLong' | null;
}

/** Normalises and validates a label that the user typed. */
export function parseLabel(text: string): ParsedLabel {
  const label = text.replace(SEPARATOR_PATTERN, ' ').trim();
  if (!VISIBLE_CHARACTER_PATTERN.test(label)) return { label: '', length: 0, error: 'empty' };
  const length = countGraphemes(label);
  return { label, length, error: length > MAX_LABEL_LENGTH ? 'tooLong' : null };
}

/** Cuts a generated label to MAX_LABEL_LENGTH, including the ellipsis. */
export function truncateLabel(label: string): string {
  const graphemes = [...splitGraphemes(label)];
  if (graphemes.length <= MAX_LABEL_LENGTH) return label;
  return `${graphemes.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`;
}

const SCHEME = String.raw`(?:https?|om|cm|ge0|mapsme|waze|maps|comgooglemaps|umbrario):\/\/|geo:(?=\S)`;

/** A host name and a path or query, as an address bar shows them. */
const BARE_HOST = String.raw`(?<![\w.@/-])(?:[a-z\d-]+\.)+(?:com|org|net|app|apple|codes|google|gl|co|me|at|es|fr|uk|de|it|pt|ma|ru|au|eg|ar|ly)(?=[/?]\S)`;

/** A space continues a link inside a pair of coordinates, and in a name before a viewport. */
const LINK_CHARACTER = String.raw`[^\s<>]|(?<=\d,) (?=[+-]?\d)| (?=[^:.\n]{0,80}\/@-?\d)`;

const LINK_PATTERN = new RegExp(
  String.raw`(?:(?<![a-z])(?:${SCHEME})|https?:\/\/|umbrario:\/\/|${BARE_HOST})(?:(?!\]\(|umbrario:\/)(?:${LINK_CHARACTER}))*`,
  'gi',
);
const SCHEME_PATTERN = new RegExp(`^(?:${SCHEME})`, 'i');

/** The end of a sentence, quotation marks, chat formatting and emoji. */
const TRAILING_PUNCTUATION_PATTERN =
  /(?:[.,;!?)\]"'*`\u00A1-\u00BF\u2000-\uFFFF]|(?<=\.\d+)[_~]){1,8}$/;

function normalizeLink(match: string): string {
  const link = match.replace(TRAILING_PUNCTUATION_PATTERN, '').replaceAll('&amp;', '&');
  return SCHEME_PATTERN.test(link) ? link : `https://${link}`;
}

/** Splits a message into its links, each with a scheme, and the rest of its text. */
export function extractLinks(text: string): { links: string[]; remainder: string } {
  const visibleText = text.replace(/\p{Cf}/gu, '');
  return {
    links: (visibleText.match(LINK_PATTERN) ?? []).map(normalizeLink),
    remainder: visibleText.replace(LINK_PATTERN, ' ').trim(),
  };
}

const LATITUDE_LABEL = 'LAT[A-Z]*[."\':= ]*';
const LONGITUDE_LABEL = '(?:LON|LNG)[A-Z]*[."\':= ]*';
const LATITUDE_FIRST_PATTERN = new RegExp(`^${LATITUDE_LABEL}(.+?)[,;&" ]*${LONGITUDE_LABEL}(.+)$`);
const LONGITUDE_FIRST_PATTERN = new RegExp(
  `^${LONGITUDE_LABEL}(.+?)[,;&" ]*${LATITUDE_LABEL}(.+)$`,
);

/** In English, Spanish and French. */
const HEMISPHERE_WORD_PATTERN =
  /\b(?:NORTH|NORTE|NORD|SOUTH|SUR|SUD|EAST|ESTE?|WEST|OESTE|OUEST)\b/g;

/** What a chat message or an address bar puts first: a pin emoji, "@", "GPS:". */
const LEADING_DECORATION_PATTERN = /^[^\p{L}\d+.-]*(?:(?:GPS|COORD[A-Z]*)[.: ]*)?/u;

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

function normalizeCharacters(text: string): string {
  return (
    text
      .replace(/[º˚]/g, '°')
      .replace(/[′’‘´`]/g, "'")
      .replace(/[″”“]|''/g, '"')
      // After the replacements above, since it turns "º" into "o". It converts full-width digits.
      .normalize('NFKC')
      .replace(/[−–—‐‑]/g, '-')
      .replace(/[٠-٩]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)))
      .replace(/٫/g, '.')
      .replace(/،/g, ',')
      .replace(/\p{Cf}/gu, '')
      .replace(/[\s()[\]{}]+/g, ' ')
      .toUpperCase()
  );
}

function normalizeNotation(text: string): string {
  return text
    .replace(HEMISPHERE_WORD_PATTERN, (word) => word[0])
    .replace(/(\d) ?DEG(?:REES)?\b/g, '$1°') // 36 deg 30' N
    .replace(/(\d+)D ?(\d+)M ?([\d.]+)S/g, '$1°$2\'$3"') // 36d30m00sN
    .replace(/\b(\d+)-(\d\d)-(\d\d(?:\.\d+)? ?[NSEWO])/g, '$1 $2 $3') // 36-30-00N
    .replace(/(^|[^\d.,])(\d{2,3})(\d\d)(\d\d[NSEWO])/g, '$1$2 $3 $4') // 363000N
    .replace(/(^|[ +-])\.(?=\d)/g, (_, prefix) => `${prefix}0.`) // -.3
    .replace(/, ?[\d.]+Z$/, '') // The zoom level in "@36.5,-6.3,15z".
    .replace(LATITUDE_FIRST_PATTERN, '$1; $2')
    .replace(LONGITUDE_FIRST_PATTERN, '$2; $1');
}

/** Reduces the ways of writing a position to digits, signs, ° ' " and capital hemisphere letters. */
export function normalizeCoordinateText(text: string): string {
  return normalizeNotation(
    normalizeCharacters(text)
      .replace(LEADING_DECORATION_PATTERN, '')
      .replace(/[\s.,;/]+$/, ''),
  );
}

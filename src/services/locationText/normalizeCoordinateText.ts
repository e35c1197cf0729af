const LATITUDE_LABEL = String.raw`\b(?:LAT(?:ITUDE?)?|Y(?= ?[:=]))[."':= ]*(?=[\dNS+-])`;
const LONGITUDE_LABEL = String.raw`\b(?:LNG|LON(?:G|GITUDE?)?|X(?= ?[:=]))[."':= ]*(?=[\dEWO+-])`;
const ANGLE = String.raw`([NSEWO+ -]*\d(?:[\d.,:°'" ]*\d)?[°'"]*(?: ?[NSEWO]\b)?)`;
const AXIS_SEPARATOR = '(?:[,;&/|" -]*| (?:AND|Y|ET) )';
const LATITUDE_FIRST_PATTERN = new RegExp(
  `${LATITUDE_LABEL}${ANGLE}${AXIS_SEPARATOR}${LONGITUDE_LABEL}${ANGLE}`,
);
const LONGITUDE_FIRST_PATTERN = new RegExp(
  `${LONGITUDE_LABEL}${ANGLE}${AXIS_SEPARATOR}${LATITUDE_LABEL}${ANGLE}`,
);

/** One heading for both numbers: "Lon/Lat: -5.6, 36.01". */
const REVERSED_HEADING_PATTERN =
  /\b(?:LNG|LON(?:G|GITUDE?)?)[ ,./]+LAT(?:ITUDE?)?[ :=]+(-?[\d.,]*\d)(?:[,;]? |,(?=-)|(?<=\.\d+),)(-?[\d.,]*\d)/;

/** Well-known text and GeoJSON put the longitude first. */
const GEOMETRY_PATTERN = /(?:\bPOINT(?: ?Z)? ?\(|"COORDINATES" ?: ?\[) ?(-?[\d.]+)[, ]+(-?[\d.]+)/;

/** In English, Spanish and French. */
const HEMISPHERE_WORD = String.raw`\b(?:NORTH|NORTE|NORD|SOUTH|SUR|SUD|EAST|ESTE?|WEST|OESTE|OUEST)\b`;

/** After a number, or before both numbers. Elsewhere the word is part of a label: "Playa Sur". */
const HEMISPHERE_WORD_PATTERN = new RegExp(
  String.raw`(?<=\d[°'",; ]*)${HEMISPHERE_WORD}|${HEMISPHERE_WORD}(?= ?\d[\d.,;°'" ]*${HEMISPHERE_WORD})`,
  'g',
);

/** "36'0143". After whole degrees, as in "36°00'51", the apostrophe is the minute sign. */
const DECIMAL_APOSTROPHE_PATTERN =
  /(?<![\d.']|(?:^|[^\d'])\d{1,3}(?: ?° ?|[ :]))(\d{1,3})'(\d+)(?![\d.]* ?["'])/g;

/** The same mark in minutes or seconds: 0'858' and 51'5". */
const INNER_APOSTROPHE_PATTERN = /(?<=\d)'(?=\d{3,}')|(?<=' ?\d\d?)'(?=\d+ ?")/g;

/** After two precise angles and nothing else, a third number is an altitude. */
const TRIPLE_PATTERN = /^(-?\d+\.\d{3,}[, ]+-?\d+\.\d{3,})[, ]+-?\d+\.\d+$/;

/** An altitude, an accuracy or a zoom level. */
const MEASUREMENT_PATTERN =
  /(?:[ ;]|,(?= |\d+Z)|(?<=\.\d+),)[ ±+-]*\d+(?:[.,]\d+)? ?(?:M|MSNM|MET(?:ER|RE|RO)S|FT|FEET|(?<=,\d+(?:\.\d+)?)Z)\b/g;

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

const HEMISPHERE_BY_ARABIC_WORD: Record<string, string> = {
  شمال: 'N',
  جنوب: 'S',
  شرق: 'E',
  غرب: 'W',
};

/** After a number, with or without the accusative ending. Before another word it starts a label. */
const ARABIC_HEMISPHERE_PATTERN =
  /(?<=\d[°'" ]*)(شمال|جنوب|شرق|غرب)[\u0627\u064B]{0,2}(?! ?[\p{L}\p{M}])/gu;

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
      .replace(/\s+/g, ' ')
      .toUpperCase()
  );
}

function normalizeNotation(text: string): string {
  return text
    .replace(GEOMETRY_PATTERN, ' $2; $1')
    .replace(/[ ()[\]{}]+/g, ' ')
    .replace(/(\d) ?(?:DEG(?:REES)?|GRADOS)\b/g, '$1°') // 36 deg 30' N
    .replace(ARABIC_HEMISPHERE_PATTERN, (_, word) => HEMISPHERE_BY_ARABIC_WORD[word])
    .replace(HEMISPHERE_WORD_PATTERN, (word) => word[0])
    .replace(/(\d)D ?(\d+)M ?([\d.]+)S/g, '$1°$2\'$3"') // 36d30m00sN
    .replace(/\b(\d+)-(\d\d)-(\d\d(?:\.\d+)? ?[NSEWO])/g, '$1 $2 $3') // 36-30-00N
    .replace(/(^|[^\d.,'])(\d{2,3})(\d\d)(\d\d[NSEWO])/g, '$1$2 $3 $4') // 363000N
    .replace(/(^|[ +-])\.(?=\d)/g, (_, prefix) => `${prefix}0.`) // -.3
    .replace(DECIMAL_APOSTROPHE_PATTERN, '$1.$2')
    .replace(INNER_APOSTROPHE_PATTERN, '.')
    .replace(MEASUREMENT_PATTERN, '')
    .replace(TRIPLE_PATTERN, '$1')
    .replace(/(?<=\d[.,]\d+)(?: ?[|~] ?| (?:AND|Y|ET) )(?=-?\d+[.,]\d)/, '; ')
    .replace(REVERSED_HEADING_PATTERN, '$2; $1')
    .replace(LATITUDE_FIRST_PATTERN, '$1; $2')
    .replace(LONGITUDE_FIRST_PATTERN, '$2; $1');
}

/**
 * Reduces the ways of writing a position to digits, signs, ° ' " and capital hemisphere letters,
 * with the latitude first where the text names its axes. Labels remain, in capitals.
 */
export function normalizeCoordinateText(text: string): string {
  return normalizeNotation(normalizeCharacters(text))
    .replace(/^[^\p{L}\d+.-]*(?:(?:GPS|COORD[A-Z]*)[.: ]*)?/u, '')
    .replace(/[ .,;/]{1,8}$/, '');
}

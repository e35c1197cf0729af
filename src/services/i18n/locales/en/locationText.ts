const CHECK_COORDINATES = 'Check the coordinates';

export const locationText = {
  latitudeOutOfRange: {
    title: CHECK_COORDINATES,
    message: 'Latitude {{value}} is out of range: it runs from −90 to 90. The latitude goes first.',
  },
  longitudeOutOfRange: {
    title: CHECK_COORDINATES,
    message: 'Longitude {{value}} is out of range: it runs from −180 to 180.',
  },
  minutesOutOfRange: {
    title: CHECK_COORDINATES,
    message: '{{value}} minutes is out of range: minutes stay below 60.',
  },
  secondsOutOfRange: {
    title: CHECK_COORDINATES,
    message: '{{value}} seconds is out of range: seconds stay below 60.',
  },
  ambiguousCoordinates: {
    title: CHECK_COORDINATES,
    message: '“{{value}}” can be read in more than one way. Write it like 36.01,\u00A0-5.60.',
  },
  incompleteCoordinates: {
    title: 'Keep typing',
    message: 'Coordinates need a latitude and a longitude, like 36.01,\u00A0-5.60.',
  },
  malformedNumber: {
    title: CHECK_COORDINATES,
    message: '“{{value}}” is not a number. Look for a stray character.',
  },
  severalLocations: {
    title: 'More than one spot',
    message: 'That text holds several different spots. Paste only the one you want.',
  },
  postcode: {
    title: 'That looks like a postcode',
    message: 'Umbrario has no list of postcodes. Type the name of the town instead.',
  },
  unsupportedFormat: {
    title: 'Format not supported',
    message: 'MGRS, ED50 and what3words cannot be read. Paste the spot’s latitude and longitude.',
  },
  invalidPlusCode: {
    title: 'Check the plus code',
    message: '{{value}} is not a valid plus code.',
  },
  plusCodeWithoutLocality: {
    title: 'Add the town',
    message: '{{value}} is a short plus code. Type the name of the nearest town after it.',
  },
  unknownLocality: {
    title: 'Town not found',
    message:
      'That plus code depends on “{{value}}”, which was not found. Try a larger town nearby.',
  },
  invalidUtm: {
    title: 'Check the UTM position',
    message: 'The zone does not fit those numbers. Write it like 30S\u00A0265289\u00A03988672.',
  },
  utmWithoutZone: {
    title: 'Add the UTM zone',
    message: 'A UTM position needs its zone and letter, like 30S\u00A0265289\u00A03988672.',
  },
  shortLink: {
    title: 'That is a short link',
    message:
      'It holds no coordinates. Open it in your maps app, then copy the spot’s coordinates or plus code and paste them here.',
  },
  linkWithoutCoordinates: {
    title: 'No coordinates in that link',
    message: 'Open the link in your maps app, copy the spot’s coordinates and paste them here.',
  },
  malformedLink: {
    title: 'That link is damaged',
    message: 'The link is incomplete or damaged. Ask for it again, or search for the place.',
  },
  unknownEclipse: {
    title: 'Unknown eclipse',
    message: 'The link is for an eclipse on “{{value}}”, which Umbrario does not have.',
  },
  textTooLong: {
    title: 'That is too long',
    message: 'A pasted text can have up to {{limit}} characters. Paste only the link or the place.',
  },
};

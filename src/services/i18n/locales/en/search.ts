export const search = {
  label: 'Search a town or enter coordinates',
  placeholder: 'Town or coordinates',
  clear: 'Clear search',
  pickOnMap: 'Pick on the map',
  start: {
    title: 'Where will you be?',
    message:
      'Type a town, or paste coordinates such as 36.01,\u00A0-5.60. It works without a connection.',
  },
  noMatch: {
    title: 'No town by that name',
    message: 'Nothing matches “{{query}}”. Check the spelling, or pick the spot on the map.',
  },
  invalidTitle: {
    coordinates: 'Check the coordinates',
    incomplete: 'Keep typing',
    link: 'No coordinates in that link',
    length: 'That is too long',
  },
  invalid: {
    latitudeOutOfRange: 'Latitude {{value}} is out of range: it runs from −90 to 90.',
    longitudeOutOfRange: 'Longitude {{value}} is out of range: it runs from −180 to 180.',
    minutesOutOfRange: '{{value}} minutes is out of range: minutes stay below 60.',
    secondsOutOfRange: '{{value}} seconds is out of range: seconds stay below 60.',
    ambiguousCoordinates:
      '“{{value}}” can be read in more than one way. Write it like 36.01,\u00A0-5.60.',
    incompleteCoordinates: 'Coordinates need a latitude and a longitude, like 36.01,\u00A0-5.60.',
    linkWithoutCoordinates:
      'Open the link in your maps app, copy the spot’s coordinates and paste them here.',
    tooLong: 'A search can have up to {{limit}} characters.',
  },
};

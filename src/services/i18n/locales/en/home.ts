export const home = {
  appName: 'Umbrario',
  settings: 'Settings',
  daysToGo: 'days to go',
  tomorrow: 'Tomorrow',
  today: 'Today',
  noPlaceHint:
    'Each eclipse is visible from only part of the world. Find\u00A0out which one is yours.',
  search: 'Search a town',
  useLocation: 'Use my location',
  locating: 'Locating…',
  places: 'Your places',
  primaryPlace: 'Primary place',
  compare: 'Compare',
  empty: 'No places yet — add your location or search a town.',
  emptyHint: 'Save a few to compare them.',
  finished: {
    title: 'The last eclipse in this almanac has passed',
    message: 'Update Umbrario for eclipses after {{date}}. Past ones are still here.',
  },
};

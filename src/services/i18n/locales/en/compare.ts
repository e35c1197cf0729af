export const compare = {
  title: 'Compare',
  placeCount_one: '{{count}} place',
  placeCount_other: '{{count}} places',
  best: {
    total: 'Longest totality',
    annular: 'Longest ring',
    partial: 'Most of the Sun covered',
  },
  noneVisible: {
    title: 'Not visible from your places',
    message: 'Choose another eclipse, or open the map to find a spot that sees this one.',
    action: 'Open the map',
  },
  sort: {
    duration: 'Duration',
    start: 'Start',
    altitude: 'Sun height',
    limit: 'Limit',
    name: 'Name',
    choose: 'Sort by: {{key}}',
    ascending: 'Sorted by: {{key}}, ascending',
    descending: 'Sorted by: {{key}}, descending',
  },
  start: 'starts, {{offset}}',
  altitude: 'Sun height',
  insideLimit: 'inside the limit',
  outsideLimit: 'outside the limit',
  legend:
    'The start is the first moment you can see, in each place’s own time. Sun height is at maximum eclipse.',
  addPlace: 'Add a place',
  empty: {
    title: 'Nothing to compare yet',
    message: 'Save two or more places to see which has the best view.',
  },
};

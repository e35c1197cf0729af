export const search = {
  label: 'Search a place or enter coordinates',
  placeholder: 'Place, link or coordinates',
  clear: 'Clear search',
  pickOnMap: 'Pick on the map',
  filter: 'Eclipse of {{date}}',
  clearFilter: 'Clear the filter for the eclipse of {{date}}',
  linkedEclipse: 'This link is for the eclipse of {{date}}',
  linkViewport: 'Centre of the map in this link',
  alsoCalled: 'Also called {{name}}',
  quality: {
    corrected: 'Did you mean…',
    partial: 'Closest match (no streets or businesses)',
  },
  kind: {
    city: 'City',
    town: 'Town',
    village: 'Village',
    district: 'District',
    locality: 'Locality',
    beach: 'Beach',
    cape: 'Cape',
    summit: 'Summit',
    viewpoint: 'Viewpoint',
    landmark: 'Landmark',
    airport: 'Airport',
  },
  start: {
    title: 'Where will you be?',
    message:
      'Type a town, beach or airport, or paste a map link or coordinates such as 36.01,\u00A0-5.60. It works without a connection.',
  },
  noMatch: {
    title: 'No place by that name',
    message: 'Nothing matches “{{query}}”. Try a town nearby, or pick the spot on the map.',
  },
  outsideArea: {
    title: 'Not in that region',
    message: 'Nothing matches “{{query}}”. Did you mean {{name}} ({{region}})?',
    action: 'Search for {{name}}',
  },
  tooLong: {
    title: 'That is too long',
    message: 'A search can have up to {{limit}} characters.',
  },
};

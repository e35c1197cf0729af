export const detail = {
  times: 'Times',
  localTime: '{{date}} · local time, {{offset}}',
  path: 'On the map',
  source: {
    official: 'Official municipal verdict',
    officialMethod: 'From Spain’s IGN maps, at the town centre',
    computed: 'Computed',
  },
  nearTotal: {
    title: '{{percent}} is not totality',
    message:
      'The Sun still dazzles: no darkness, no corona. Never look without certified ISO\u00A012312-2 glasses.',
  },
  alwaysFiltered: {
    title: 'There is no safe moment',
    message: 'At this spot, look only through certified ISO\u00A012312-2 glasses.',
  },
  limbAbsent: {
    total: 'Sunlight may never quite vanish here',
    annular: 'The ring may never close here',
  },
  limbShort: {
    total: 'Real totality is much shorter here',
    annular: 'The unbroken ring is much shorter here',
  },
  limbMessage:
    'This close to the edge, the Moon’s mountains and valleys decide. Move further into the path.',
  approximate: {
    title: 'Approximate position (±{{accuracy}})',
    openMap: 'Pick your spot on the map',
  },
  laterEclipse: 'Later here: {{date}}',
  details: {
    title: 'Details',
    subtitle: 'Magnitude, elevation and method',
    method: {
      official:
        'Spain’s National Geographic Institute (IGN) publishes the official eclipse maps. This verdict is read from them at the centre of the municipality. The times are calculated for your exact spot.',
      computed:
        'Calculated on this phone for your exact spot, from NASA’s eclipse data. The table of times is for a smooth Moon and a level horizon.',
    },
    obscuration: 'Obscuration',
    obscurationMeaning: 'Share of the Sun’s disc covered',
    magnitude: 'Magnitude',
    magnitudeMeaning: 'Share of its diameter covered',
    elevation: 'Elevation',
    elevationSource: {
      fix: 'Measured by this phone',
      gazetteer: 'Recorded for this place',
      estimate: 'Estimated from a nearby place',
    },
    about: 'about {{value}}',
  },
  nextEclipse: 'Next one here: {{date}}',
  action: { compass: 'Compass', forecast: 'Cloud', map: 'Map' },
};

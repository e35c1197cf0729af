export const detail = {
  timeSlider: 'Time shown in the sky drawing',
  times: 'Times',
  localTime: '{{date}} · local time, {{offset}}',
  obscuration: 'Obscuration',
  magnitude: 'Magnitude',
  elevation: 'Elevation',
  path: 'On the map',
  safeTown: 'Nearest town safely inside, with {{duration}} of {{phase}}',
  source: {
    official: 'Official municipal verdict',
    officialMethod: 'Read from IGN’s maps at the town centre',
    computed: 'Computed',
  },
  coverage: {
    max: 'of the Sun covered',
    sunrise: 'covered at sunrise',
    sunset: 'covered at sunset',
  },
  duration: {
    total: {
      whole: 'of totality',
      afterSunrise: 'of totality after sunrise',
      beforeSunset: 'of totality before sunset',
    },
    annular: {
      whole: 'of ring',
      afterSunrise: 'of ring after sunrise',
      beforeSunset: 'of ring before sunset',
    },
  },
  phase: { total: 'totality', annular: 'ring' },
  limitName: { north: 'northern limit', south: 'southern limit' },
  limitDistance: {
    inside: '{{distance}} inside the {{limit}}',
    outside: '{{distance}} outside the {{limit}}',
  },
  mismatch: {
    official: '{{municipality}}: {{verdict}} (official)',
    outside: 'This spot is outside the path: no\u00A0{{phase}} here',
    outsideBy: 'This spot is {{distance}} outside the path: no\u00A0{{phase}} here',
    belowHorizon: 'At this spot the Sun is below the horizon by then: no\u00A0{{phase}} here',
    inside: 'By calculation this spot is inside the path, with about {{duration}} of {{phase}}',
    insideBy:
      'By calculation this spot is {{distance}} inside the path, with about {{duration}} of {{phase}}',
  },
  explanation: {
    limit: {
      total: 'This spot is {{position}}. That is too close to say whether you will see totality.',
      annular: 'This spot is {{position}}. That is too close to say whether the ring will close.',
    },
    officialLimit:
      'The edge of the path runs through this municipality. That is too close to say which side you will be on.',
    belowHorizon: {
      total: 'Totality happens while the Sun is below the horizon\u00A0here.',
      annular: 'The ring forms while the Sun is below the horizon\u00A0here.',
    },
  },
  filter: {
    neverTitle: 'There is no safe moment',
    never: 'Keep certified ISO\u00A012312-2 filters on throughout.',
    nearLimitTitle: 'Keep your glasses on here',
    nearLimit:
      'This close to the limit, sunlight can slip through the Moon’s valleys. Use certified ISO\u00A012312-2 filters throughout, or move further into the path.',
    totalityTitle: 'Glasses on, except in full totality',
    totality:
      'At this exact spot no sunlight gets past the Moon from {{start}} to {{end}}. At any other time, and whenever you see sunlight, use certified ISO\u00A012312-2 filters.',
    approximate:
      'Use certified ISO\u00A012312-2 filters whenever you see sunlight. The time without them depends on your exact position.',
  },
  approximate: {
    title: 'Approximate position, within {{accuracy}}',
    message: 'Turn on precise location, or pick your spot on the map.',
  },
  notVisible: {
    outsideShadow: 'The Moon’s shadow does not reach this spot during this eclipse.',
    belowHorizon: 'The Sun is below the horizon here for the whole of this eclipse.',
    next: 'Next one here: {{date}}',
  },
  action: { compass: 'Compass', forecast: 'Forecast', map: 'Map', alerts: 'Alerts' },
};

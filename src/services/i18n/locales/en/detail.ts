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
  nextEclipse: 'Next one here: {{date}}',
  action: { compass: 'Compass', forecast: 'Forecast', map: 'Map', alerts: 'Alerts' },
};

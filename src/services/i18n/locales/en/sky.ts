export const sky = {
  timeSlider: 'Time shown in the sky drawing',
  beads: 'Baily’s beads',
  hills: 'Hills, {{altitude}}° high',
  hiddenRing: 'The ring, hidden',
  hiddenSun: 'The Sun, hidden',
  timelineTitle: { total: 'Totality, second by second', annular: 'The ring, second by second' },
  steps: {
    totalityStart: {
      title: 'Last sunlight',
      preview: 'Last beads',
      onTime: 'Behind the Moon’s mountains',
      early: '{{duration}} early, behind lunar mountains',
      late: '{{duration}} late, through a lunar valley',
    },
    unfilteredStart: { title: 'Glasses off', details: 'For {{duration}}, with the live guide' },
    unfilteredEnd: { title: 'Glasses back on', details: 'Warning {{duration}} before' },
    totalityEnd: {
      title: 'Sunlight returns',
      preview: 'First beads',
      onTime: 'Through a lunar valley',
      early: '{{duration}} early, through a lunar valley',
      late: '{{duration}} late, past lunar mountains',
    },
    annularityStart: {
      title: 'Ring closes',
      preview: 'Closing',
      onTime: 'Clear of the Moon’s mountains',
      early: '{{duration}} early, along lunar valleys',
      late: '{{duration}} late, past lunar mountains',
    },
    annularityEnd: {
      title: 'Ring breaks',
      preview: 'Breaking',
      onTime: 'On a lunar mountain',
      early: '{{duration}} early, on a lunar mountain',
      late: '{{duration}} late, along lunar valleys',
    },
  },
  shortfall: {
    absent: {
      total:
        'Sunlight keeps shining through the Moon’s valleys here, so there is no real totality.',
      annular: 'The Moon’s mountains keep the ring broken into beads here. It never fully closes.',
    },
    short: {
      total: 'The Moon’s valleys cut real totality to {{duration}} here.',
      annular: 'The Moon’s mountains leave the ring unbroken for only {{duration}} here.',
    },
  },
  filterRule:
    'For this exact spot. At any other time, and whenever you see sunlight, wear certified ISO\u00A012312-2 glasses.',
  noUnfilteredInterval: {
    approximate:
      'Wear certified ISO\u00A012312-2 glasses whenever you see sunlight. The time without them depends on your exact position.',
    total:
      'Totality here is too short or too uncertain to take your glasses off. Keep certified ISO\u00A012312-2 glasses on throughout.',
    annular: 'The ring is direct sunlight. Keep certified ISO\u00A012312-2 glasses on throughout.',
  },
};

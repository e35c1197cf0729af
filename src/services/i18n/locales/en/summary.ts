export const summary = {
  official: '{{verdict}} (official)',
  covered: '{{percent}} covered',
  mismatchNote: {
    locationOutsidePath: 'Spot outside the path',
    locationInsidePath: 'Spot inside the path',
  },
  mismatchHeadline: {
    locationOutsidePath: '{{verdict}}, but this spot is outside the path',
    locationInsidePath: '{{verdict}}, though this spot is inside the path',
  },
  clippedPhaseNote: { afterSunrise: 'Only at sunrise', beforeSunset: 'Only at sunset' },
  clippedPhase: {
    total: {
      afterSunrise: 'The Sun rises as totality ends.',
      beforeSunset: 'The Sun sets as totality begins.',
    },
    annular: {
      afterSunrise: 'The Sun rises as the ring breaks.',
      beforeSunset: 'The Sun sets as the ring forms.',
    },
  },
  view: {
    label: {
      clear: 'Open view',
      partlyHidden: 'Partly behind hills',
      hidden: 'Behind hills',
      lowSun: 'Low Sun',
    },
    headline: {
      partlyHidden: '{{verdict}}, partly behind hills',
      hidden: '{{verdict}}, but behind hills',
    },
    title: {
      partlyHidden: 'Hills hide part of the ring',
      hidden: 'Hills hide the ring here',
      lowSun: 'You need a clear horizon',
    },
    clear: 'No hills are in the way.',
    withoutHills: 'without the hills',
    lowSunNote: '{{note}}, low\u00A0Sun',
    lowSun: 'The Sun is only {{altitude}}, to the {{direction}}.',
    sunOnHorizon: 'The Sun is on the horizon, to the {{direction}}.',
    hidden: 'The Sun goes behind them at about {{time}}, before the ring forms.',
    hiddenThroughout: 'The Sun is behind them for the whole eclipse.',
    partlyHidden:
      'You see about {{minutes}}\u00A0min of it. The Sun goes behind them at about {{time}}.',
    brieflySeen: 'You see under a minute of it. The Sun goes behind them at about {{time}}.',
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
    advice: 'Treat it as partial, and move well inside the path to be sure.',
    official: '{{municipality}}: {{verdict}} (official)',
    outside: 'This spot is outside the path: no\u00A0{{phase}} here',
    outsideBy: 'This spot is {{distance}} outside the path: no\u00A0{{phase}} here',
    belowHorizon: 'At this spot the Sun is below the horizon by then: no\u00A0{{phase}} here',
    inside: 'By calculation this spot is inside the path, with about {{duration}} of {{phase}}',
    insideBy:
      'By calculation this spot is {{distance}} inside the path, with about {{duration}} of {{phase}}',
  },
  explanation: {
    accuracy:
      'Your position may be off by {{accuracy}}, and the edge of the path is {{distance}} away.',
    limit: {
      total:
        'This spot is {{position}} of the path. That is too close to say whether you will see totality.',
      annular:
        'This spot is {{position}} of the path. That is too close to say whether the ring will close.',
    },
    officialLimit:
      'The edge of the path runs through this municipality. That is too close to say which side you will be on.',
    belowHorizon: {
      total: 'Totality happens while the Sun is below the horizon\u00A0here.',
      annular: 'The ring forms while the Sun is below the horizon\u00A0here.',
    },
  },
  notVisible: {
    outsideShadow: 'The Moon’s shadow does not reach this spot during this eclipse.',
    belowHorizon: 'The Sun is below the horizon here for the whole of this eclipse.',
  },
};

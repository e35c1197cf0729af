import type { summary as english } from '@/services/i18n/locales/en/summary';

export const summary: typeof english = {
  official: '{{verdict}} (officiel)',
  covered: '{{percent}} caché',
  mismatchNote: {
    locationOutsidePath: 'Point hors de la bande',
    locationInsidePath: 'Point dans la bande',
  },
  mismatchHeadline: {
    locationOutsidePath: '{{verdict}}, mais ce point est hors de la bande',
    locationInsidePath: '{{verdict}}, bien que ce point soit dans la bande',
  },
  clippedPhaseNote: { afterSunrise: 'Au lever seulement', beforeSunset: 'Au coucher seulement' },
  clippedPhase: {
    total: {
      afterSunrise: 'Le Soleil se lève quand la totalité s’achève.',
      beforeSunset: 'Le Soleil se couche quand la totalité commence.',
    },
    annular: {
      afterSunrise: 'Le Soleil se lève quand l’anneau se rompt.',
      beforeSunset: 'L’anneau se forme au coucher du Soleil.',
    },
  },
  view: {
    label: {
      clear: 'Vue dégagée',
      partlyHidden: 'En partie masquée',
      hidden: 'Derrière le relief',
      lowSun: 'Soleil bas',
    },
    headline: {
      partlyHidden: '{{verdict}}, en partie masquée',
      hidden: '{{verdict}}, mais derrière le relief',
    },
    title: {
      partlyHidden: 'Anneau en partie masqué',
      hidden: 'Ici, le relief masque l’anneau',
      lowSun: 'Il faut un horizon dégagé',
    },
    clear: 'Aucun relief ne gêne la vue.',
    withoutHills: 'sans le relief',
    lowSunNote: '{{note}}, Soleil\u00A0bas',
    lowSun: 'Le Soleil n’est qu’à {{altitude}}, vers {{direction}}.',
    sunOnHorizon: 'Le Soleil est sur l’horizon, vers {{direction}}.',
    hidden: 'Le Soleil disparaît vers {{time}}, avant que l’anneau se forme.',
    hiddenThroughout: 'Le Soleil reste masqué pendant toute l’éclipse.',
    partlyHidden:
      'Vous le verrez environ {{minutes}}\u00A0min. Le Soleil passe derrière le relief vers {{time}}.',
    brieflySeen:
      'Vous le verrez moins d’une minute. Le Soleil passe derrière le relief vers {{time}}.',
  },
  coverage: {
    max: 'du Soleil caché',
    sunrise: 'du Soleil caché au lever',
    sunset: 'du Soleil caché au coucher',
  },
  duration: {
    total: {
      whole: 'de totalité',
      afterSunrise: 'de totalité après le lever',
      beforeSunset: 'de totalité avant le coucher',
    },
    annular: {
      whole: 'd’anneau',
      afterSunrise: 'd’anneau après le lever',
      beforeSunset: 'd’anneau avant le coucher',
    },
  },
  /** Each has its preposition, which is elided before a vowel. */
  phase: { total: 'de totalité', annular: 'd’anneau' },
  limitName: { north: 'limite nord', south: 'limite sud' },
  limitDistance: {
    inside: '{{distance}} en deçà de la {{limit}}',
    outside: '{{distance}} au-delà de la {{limit}}',
  },
  mismatch: {
    advice: 'Comptez sur une éclipse partielle, et avancez dans la bande par précaution.',
    official: '{{municipality}}\u00A0: {{verdict}} (officiel)',
    outside: 'Ce point est hors de la bande\u00A0: pas\u00A0{{phase}} ici',
    outsideBy:
      'Ce point est hors de la bande, à {{distance}} du bord\u00A0: pas\u00A0{{phase}} ici',
    belowHorizon: 'En ce point, le Soleil est alors sous l’horizon\u00A0: pas\u00A0{{phase}} ici',
    inside: 'D’après le calcul, ce point est dans la bande, avec environ {{duration}} {{phase}}',
    insideBy:
      'D’après le calcul, ce point est dans la bande, à {{distance}} du bord, avec environ {{duration}} {{phase}}',
  },
  explanation: {
    accuracy:
      'Votre position n’est connue qu’à {{accuracy}} près, et le bord de la bande est à {{distance}}.',
    limit: {
      total:
        'Ce point est à {{position}} de la bande\u00A0: trop près pour savoir si vous verrez la totalité.',
      annular:
        'Ce point est à {{position}} de la bande\u00A0: trop près pour savoir si l’anneau se fermera.',
    },
    officialLimit:
      'Le bord de la bande traverse cette commune. Impossible de dire de quel côté vous serez.',
    belowHorizon: {
      total: 'Ici, la totalité a lieu quand le Soleil est sous l’horizon.',
      annular: 'Ici, l’anneau se forme quand le Soleil est sous l’horizon.',
    },
  },
  notVisible: {
    outsideShadow: 'L’ombre de la Lune n’atteint pas ce point pendant cette éclipse.',
    belowHorizon: 'Ici, le Soleil est sous l’horizon pendant toute cette éclipse.',
  },
};

import type { compare as english } from '@/services/i18n/locales/en/compare';

export const compare: typeof english = {
  title: 'Comparer',
  placeCount_one: '{{count}} lieu',
  placeCount_other: '{{count}} lieux',
  best: {
    total: 'Totalité la plus longue',
    annular: 'Anneau le plus long',
    overall: 'Meilleur choix',
  },
  noWinner: 'Aucun ne se détache',
  reason: {
    duration: '{{duration}} de plus que pour {{rival}}, à\u00A0{{distance}}',
    obscuration: 'Soleil caché à {{percent}}, contre {{rivalPercent}} pour {{rival}}',
    history: '{{percent}} de jours dégagés par le passé, contre {{rivalPercent}} pour {{rival}}',
    forecast: '{{percent}} de nuages prévus, contre {{rivalPercent}} pour {{rival}}',
    view: 'Une vue dégagée, alors que le relief gêne pour {{rival}}',
    unknownView: 'Le relief gêne pour {{rival}}. Ici, il faut un horizon dégagé.',
    onlyCentral: {
      total: 'Le seul de vos lieux où la totalité est certaine',
      annular: 'Le seul de vos lieux où l’anneau est certain',
    },
    onlyVisible: 'Le seul de vos lieux d’où cette éclipse est visible',
    tie: '{{name}} et {{rival}} se valent à peu près',
    tieWithSameTitle: 'Vos deux meilleurs lieux se valent à peu près',
    nearLimit: '{{name}} arrive en tête, mais trop près du bord de la bande pour en être sûr',
    centralOvercast: {
      total: '{{rival}} a la totalité, mais d’épais nuages y sont prévus',
      annular: '{{rival}} a l’anneau, mais d’épais nuages y sont prévus',
    },
    overcast:
      'D’épais nuages sont prévus. Les prévisions d’un lieu indiquent où le ciel est plus dégagé alentour.',
    hidden:
      'Le relief masque le Soleil depuis vos lieux. Ouvrez-en un pour trouver une meilleure vue alentour.',
  },
  onePlace: 'Enregistrez un autre lieu pour voir lequel choisir.',
  noneVisible: {
    title: 'Non visible depuis vos lieux',
    message: 'Choisissez une autre éclipse, ou ouvrez la carte pour trouver où voir celle-ci.',
    action: 'Ouvrir la carte',
  },
  column: {
    rank: 'Classement',
    place: 'Lieu',
    total: 'Totalité',
    annular: 'Anneau',
    duration: 'Durée',
    view: 'Vue',
    history: 'Beau',
    forecast: 'Nuages',
    distance: 'Dist.',
  },
  sort: {
    choose: 'Trier par\u00A0: {{column}}',
    forward: 'Tri\u00A0: {{column}}',
    reversed: 'Tri\u00A0: {{column}}, ordre inverse',
  },
  start: 'dès {{time}}',
  aboutMinutes: '≈{{minutes}}\u00A0min',
  underOneMinute: '<1\u00A0min',
  spoken: {
    sun: 'Soleil à {{altitude}}',
    history: '{{percent}} de jours dégagés par le passé',
    forecast: '{{percent}} de nuages bas et moyens',
    distance: 'À {{distance}} de votre lieu principal',
    primary: 'Votre lieu principal',
  },
  legend: {
    total: 'Totalité\u00A0: minutes et secondes. Heures en {{offset}}.',
    annular: 'Anneau\u00A0: minutes et secondes. Heures en {{offset}}.',
    view: 'Vue\u00A0: la hauteur du Soleil.',
    viewWithSkyline: 'Vue\u00A0: la hauteur du Soleil. Un œil signale une vue dégagée.',
    history: 'Beau\u00A0: la part de jours dégagés les années passées.',
    forecast:
      'Nuages\u00A0: la prévision de nuages bas et moyens. Le Soleil traverse en général le voile de nuages hauts.',
    distance: 'Dist.\u00A0: à vol d’oiseau depuis votre lieu principal\u00A0★.',
  },
  addHistory: 'Nuages des années passées',
  historyTitle: '{{name}}, les années passées',
  addPlace: 'Ajouter un lieu',
  empty: {
    title: 'Encore rien à comparer',
    message: 'Enregistrez au moins deux lieux pour voir lequel offre la meilleure vue.',
  },
};

import type { detail as english } from '@/services/i18n/locales/en/detail';

export const detail: typeof english = {
  times: 'Horaires',
  localTime: '{{date}} · heure locale, {{offset}}',
  path: 'Sur la carte',
  source: {
    official: 'Verdict officiel de la commune',
    officialMethod: 'Cartes de l’IGN espagnol, au centre-ville',
    computed: 'Calculé',
  },
  nearTotal: {
    title: '{{percent}}, ce n’est pas la totalité',
    message:
      'Ce qui reste du Soleil éblouit\u00A0: ni nuit, ni couronne, ni instant sans danger. Gardez vos lunettes ISO\u00A012312-2.',
  },
  alwaysFiltered: {
    title: 'Jamais à l’œil nu',
    message: 'Ici, gardez vos lunettes spéciales éclipse (ISO\u00A012312-2) du début à la fin.',
  },
  limbAbsent: {
    total: 'Ici, le Soleil pourrait ne jamais disparaître tout à fait',
    annular: 'Ici, l’anneau pourrait ne jamais se fermer',
  },
  limbShort: {
    total: 'Ici, la vraie totalité est bien plus courte',
    annular: 'Ici, l’anneau complet dure bien moins longtemps',
  },
  limbMessage:
    'Si près du bord, tout dépend des montagnes et des vallées de la Lune. Avancez dans la bande.',
  approximate: {
    title: 'Position à {{accuracy}} près',
    openMap: 'Choisir le point sur la carte',
  },
  laterEclipse: 'Plus tard ici\u00A0: {{date}}',
  details: {
    title: 'Détails',
    subtitle: 'Grandeur, altitude et méthode',
    method: {
      official:
        'L’Institut géographique national espagnol (IGN) publie les cartes officielles de l’éclipse. Ce verdict y est lu au centre de la commune. Les horaires sont calculés pour votre point exact.',
      computed:
        'Calculé sur ce téléphone pour votre point exact, d’après les données de la NASA. Le tableau des horaires suppose une Lune lisse et un horizon plat.',
    },
    obscuration: 'Obscuration',
    obscurationMeaning: 'Part cachée du disque solaire',
    magnitude: 'Grandeur',
    magnitudeMeaning: 'Part cachée de son diamètre',
    elevation: 'Altitude',
    elevationSource: {
      fix: 'Mesurée par ce téléphone',
      gazetteer: 'Connue pour ce lieu',
      estimate: 'Estimée d’après un lieu voisin',
    },
    about: 'environ {{value}}',
  },
  nextEclipse: 'La prochaine ici\u00A0: {{date}}',
  action: { compass: 'Boussole', forecast: 'Nuages', map: 'Carte' },
};

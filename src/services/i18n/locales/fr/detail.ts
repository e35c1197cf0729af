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
    message: 'Ici, gardez toujours vos lunettes spéciales éclipse (ISO\u00A012312-2).',
  },
  limbAbsent: {
    total: 'Ici, la totalité est incertaine',
    annular: 'L’anneau peut ne pas se fermer',
  },
  limbShort: {
    total: 'Ici, la vraie totalité est bien plus courte',
    annular: 'Ici, l’anneau complet est bien plus bref',
  },
  limbMessage:
    'Si près du bord, tout dépend des montagnes et des vallées de la Lune. Avancez dans la bande.',
  approximate: {
    title: 'Position connue à {{accuracy}} près',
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
  nextEclipse: 'Prochaine éclipse ici\u00A0: {{date}}',
  action: { compass: 'Boussole', forecast: 'Nuages', map: 'Carte' },
};

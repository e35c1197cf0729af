import type { compass as english } from '@/services/i18n/locales/en/compass';

export const compass: typeof english = {
  title: 'Où regarder',
  event: {
    c1: 'Début',
    totalityStart: 'Début\ntotalité',
    annularityStart: 'Début\nanneau',
    max: 'Maximum',
    totalityEnd: 'Fin\ntotalité',
    annularityEnd: 'Fin\nanneau',
    c4: 'Fin',
    sunrise: 'Lever',
    sunset: 'Coucher',
  },
  turnLeft: '{{degrees}}° vers la gauche',
  turnRight: '{{degrees}}° vers la droite',
  aligned: 'Droit devant',
  bearings: 'Cap\u00A0: {{heading}} · Soleil\u00A0: {{azimuth}}',
  sunBearing: 'Soleil\u00A0: {{azimuth}}',
  status: {
    waiting: { title: 'Recherche du nord…' },
    disturbed: {
      title: 'Tracez un 8 avec le téléphone',
      message: 'Éloignez-le des aimants, voitures et rambardes',
    },
    sideways: {
      title: 'Redressez le téléphone',
      message: 'Tenez-le à plat ou debout, pas sur le côté',
    },
  },
  dial: 'Cadran de la boussole. La flèche indique {{azimuth}}.',
  fists_one: 'environ {{count}} poing, bras\u00A0tendu',
  fists_other: 'environ {{count}} poings, bras\u00A0tendu',
  horizon: 'Horizon',
  overhead: 'Zénith',
  skyline: 'Relief à {{altitude}}',
  clearView:
    'Aucun relief ne masque l’anneau. Vérifiez qu’il n’y a ni arbre ni bâtiment dans cette direction.',
  tilt: 'Inclinaison {{degrees}}°',
  tiltHint: 'À {{degrees}}°, le haut du téléphone pointe là où sera le Soleil.',
  altitude: {
    low: {
      title: 'Il faut un horizon dégagé',
      message:
        'Le Soleil sera très bas. Même une colline lointaine vers {{direction}} peut le masquer.',
    },
    overhead: {
      title: 'Presque au zénith',
      message:
        'La direction importe peu. Seul un toit ou un arbre au-dessus de vous peut masquer le Soleil.',
    },
  },
  arcHint: 'L’arc doré est la course du Soleil pendant l’éclipse.',
  trueBearing: 'Depuis le nord géographique',
  magneticBearing: '{{degrees}}° sur une boussole à aiguille',
  access: {
    undetermined: {
      title: 'Activez la boussole',
      message: 'Elle utilise les capteurs. Rien ne quitte ce téléphone.',
    },
    denied: {
      title: 'Capteurs non autorisés',
      message: 'La boussole en a besoin. Autorisez-les dans les réglages du téléphone.',
    },
    timedOut: {
      title: 'La boussole ne répond pas',
      message: 'Utilisez ces valeurs avec une carte ou une boussole à aiguille.',
    },
    noSensor: {
      title: 'Ce téléphone n’a pas de boussole',
      message: 'Utilisez ces valeurs avec une carte ou une boussole à aiguille.',
    },
  },
  allowMotion: 'Autoriser les capteurs',
  remote: 'Vous êtes à {{distance}} de ce point.\nVérifiez l’horizon une fois sur place.',
  safety: 'Ne regardez jamais le Soleil sans filtre certifié.',
  notVisible: {
    title: 'Non visible d’ici',
    message: 'Aucune direction à vérifier. Choisissez une autre éclipse ou un autre lieu.',
    action: 'Retour au lieu',
  },
};

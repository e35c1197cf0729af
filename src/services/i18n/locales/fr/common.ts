import type { common as english } from '@/services/i18n/locales/en/common';

export const common: typeof english = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  done: 'Terminé',
  retry: 'Réessayer',
  openSettings: 'Ouvrir les réglages',
  /** No string puts "de", "à" or "en" before a name: it would have to agree ("du Caire", "d’Oran"). */
  near: '{{name}} (environs)',
  remoteLocation: 'Lieu isolé',
  percent: '{{value}}\u00A0%',
  altitude: '{{degrees}}° de hauteur',
  compassPoints: 'N NNE NE ENE E ESE SE SSE S SSO SO OSO O ONO NO NNO',
  /** Each has its article, and follows "vers". */
  directions: 'le nord|le nord-est|l’est|le sud-est|le sud|le sud-ouest|l’ouest|le nord-ouest',
  lessThan: '<{{value}}',
  decimalSeparator: ',',
  /** Beside a month name, date-fns writes `do` as an ordinal only for the first: "1er juin". */
  datePattern: {
    short: 'do MMM yyyy',
    medium: 'do MMMM yyyy',
    long: 'EEEE do MMMM yyyy',
    day: 'EEE do MMM',
    dayLong: 'do MMMM',
  },
  verdict: {
    total: 'Totale',
    annular: 'Annulaire',
    partial: 'Partielle',
    limit: 'En limite',
    none: 'Non visible',
  },
  eclipseType: { total: 'Totale', annular: 'Annulaire', hybrid: 'Hybride', partial: 'Partielle' },
  eclipseName: {
    total: 'Éclipse totale',
    annular: 'Éclipse annulaire',
    hybrid: 'Éclipse hybride',
    partial: 'Éclipse partielle',
  },
  event: {
    c1: 'Début de l’éclipse',
    totalityStart: 'Début de la totalité',
    annularityStart: 'Début de l’anneau',
    max: 'Maximum',
    totalityEnd: 'Fin de la totalité',
    annularityEnd: 'Fin de l’anneau',
    c4: 'Fin de l’éclipse',
    sunrise: 'Début au lever',
    sunset: 'Fin au coucher',
    interimSunrise: 'Lever du Soleil',
    interimSunset: 'Coucher du Soleil',
  },
  contact: { c1: 'C1', c2: 'C2', max: 'Max.', c3: 'C3', c4: 'C4' },
  belowHorizon: '{{contacts}} sous l’horizon',
};

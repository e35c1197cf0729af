import type { home as english } from '@/services/i18n/locales/en/home';

export const home: typeof english = {
  appName: 'Umbrario',
  settings: 'Réglages',
  daysToGo: 'jours restants',
  tomorrow: 'Demain',
  /** "Aujourd’hui" is too wide beside the artwork. */
  today: 'Jour\u00A0J',
  yesterday: 'Hier',
  eclipses: 'Toutes les éclipses',
  regional: {
    title: '{{country}}\u00A0: {{date}}',
    titleWithArticle: '{{country}}\u00A0: {{date}}',
    total: 'Totale dans une partie du pays',
    annular: 'Annulaire dans une partie du pays',
    hybrid: 'Totale ou annulaire dans une partie du pays',
    partial: 'Une éclipse partielle',
  },
  globe: {
    total: 'La bande de totalité',
    annular: 'La bande de l’anneau',
    hybrid: 'Le trajet de l’ombre de la Lune',
    partial: 'Là où le Soleil est en partie caché',
    open: 'Ouvrir la carte',
  },
  search: 'Rechercher',
  useLocation: 'Me localiser',
  locating: 'Localisation…',
  places: 'Vos lieux',
  primaryPlace: 'Lieu principal',
  compare: 'Comparer',
  empty: 'Aucun lieu pour l’instant. Localisez-vous ou cherchez une ville.',
  emptyHint: 'Enregistrez-en plusieurs pour les comparer.',
  finished: {
    title: 'La dernière éclipse de cet almanach est passée',
    message:
      'Mettez Umbrario à jour pour les éclipses après le {{date}}. Les précédentes restent consultables.',
  },
};

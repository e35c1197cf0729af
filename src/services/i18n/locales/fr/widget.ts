import type { widget as english } from '@/services/i18n/locales/en/widget';

export const widget: typeof english = {
  dayToGo: 'jour restant',
  daysToGo: 'jours restants',
  today: 'Jour\u00A0J',
  ended: 'Terminée',
  nextEclipse: 'Prochaine éclipse',
  noPlace: 'Aucun lieu',
  addPlace: 'Ajoutez un lieu',
  notVisible: 'Non visible d’ici',
  noEclipse: 'Aucune autre éclipse',
  openApp: 'À voir dans l’appli',
  updateApp: 'Mettez l’appli à jour',
  filterRule: {
    filtered: 'Portez vos lunettes',
    interval: 'Lunettes avant la fin de la totalité',
    throughout: 'Gardez vos lunettes',
  },
};

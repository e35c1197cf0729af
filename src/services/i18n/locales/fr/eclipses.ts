import type { eclipses as english } from '@/services/i18n/locales/en/eclipses';

export const eclipses: typeof english = {
  title: 'Éclipses',
  years: 'De {{firstYear}} à {{lastYear}}',
  openOcean: 'En plein océan',
  moreCountries: '{{countries}} et\u00A0{{omittedCount}}\u00A0autres',
  longestDuration: 'Jusqu’à\u00A0{{duration}}',
  placeVerdict: '{{title}}\u00A0: {{headline}}',
  switcher: {
    title: 'Choisir une éclipse',
    open: 'Changer d’éclipse, actuellement celle du {{date}}',
    notVisible: 'Non visibles d’ici ({{total}})',
    past: 'Éclipses passées ({{total}})',
  },
};

import type { eclipses as english } from '@/services/i18n/locales/en/eclipses';

export const eclipses: typeof english = {
  title: 'Eclipses',
  years: 'De {{firstYear}} a {{lastYear}}',
  openOcean: 'En mar abierto',
  moreCountries: '{{countries}} y\u00A0{{omittedCount}}\u00A0más',
  longestDuration: 'Hasta\u00A0{{duration}}',
  placeVerdict: '{{title}}: {{headline}}',
  switcher: {
    title: 'Elige un eclipse',
    open: 'Cambiar de eclipse, ahora {{date}}',
    notVisible: 'No visibles desde aquí ({{total}})',
    past: 'Eclipses pasados ({{total}})',
  },
};

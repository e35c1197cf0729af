import type { widget as english } from '@/services/i18n/locales/en/widget';

export const widget: typeof english = {
  dayToGo: 'día para el eclipse',
  daysToGo: 'días para el eclipse',
  today: 'Hoy',
  ended: 'Terminado',
  nextEclipse: 'Próximo eclipse',
  noPlace: 'Sin lugares',
  addPlace: 'Añade un lugar',
  notVisible: 'No se ve desde aquí',
  noEclipse: 'Sin más eclipses',
  openApp: 'Abre la app para verlo',
  updateApp: 'Actualiza la app',
  filterRule: {
    filtered: 'Gafas puestas',
    interval: 'Ponte las gafas antes de que acabe',
    throughout: 'Gafas siempre puestas',
  },
};

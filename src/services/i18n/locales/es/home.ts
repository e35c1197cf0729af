import type { home as english } from '@/services/i18n/locales/en/home';

export const home: typeof english = {
  appName: 'Umbrario',
  settings: 'Ajustes',
  daysToGo: 'días restantes',
  tomorrow: 'Mañana',
  today: 'Hoy',
  noPlaceHint: 'Cada eclipse se ve solo desde una parte del mundo. Averigua cuál será el tuyo.',
  search: 'Buscar lugar',
  useLocation: 'Mi ubicación',
  locating: 'Localizando…',
  places: 'Tus lugares',
  primaryPlace: 'Lugar principal',
  compare: 'Comparar',
  empty: 'Aún no hay lugares: añade tu ubicación o busca una localidad.',
  emptyHint: 'Guarda varios para compararlos.',
  finished: {
    title: 'Ya no quedan eclipses en este almanaque',
    message: 'Actualiza Umbrario para ver los posteriores al {{date}}. Los pasados siguen aquí.',
  },
};

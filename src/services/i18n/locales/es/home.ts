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
  position: {
    timeout: {
      title: 'Aún no hay señal GPS',
      message: 'Sal a cielo abierto y vuelve a intentarlo, o busca una localidad.',
    },
    unavailable: {
      title: 'La ubicación está desactivada',
      message: 'Activa la ubicación del móvil y vuelve a intentarlo, o busca una localidad.',
    },
    denied: 'Sin acceso a tu ubicación. Busca una localidad o usa el mapa.',
  },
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

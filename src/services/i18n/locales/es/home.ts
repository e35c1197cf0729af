import type { home as english } from '@/services/i18n/locales/en/home';

export const home: typeof english = {
  appName: 'Umbrario',
  settings: 'Ajustes',
  daysToGo: 'días restantes',
  tomorrow: 'Mañana',
  today: 'Hoy',
  yesterday: 'Ayer',
  eclipses: 'Todos los eclipses',
  regional: {
    title: 'En {{country}}: {{date}}',
    titleWithArticle: 'En {{country}}: {{date}}',
    total: 'Total en parte del país',
    annular: 'Anular en parte del país',
    hybrid: 'Total o anular en parte del país',
    partial: 'Un eclipse parcial',
  },
  globe: {
    total: 'La franja de totalidad',
    annular: 'La franja del anillo',
    hybrid: 'El camino de la sombra de la Luna',
    partial: 'Dónde se tapa parte del Sol',
    open: 'Abrir el mapa',
  },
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

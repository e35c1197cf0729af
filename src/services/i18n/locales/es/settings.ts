import type { settings as english } from '@/services/i18n/locales/en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  safetyHint: 'Seis normas para mirar el Sol',
  display: 'Pantalla',
  use24h: 'Formato de 24 horas',
  language: { title: 'Idioma', system: 'Sistema', en: 'English', es: 'Español', fr: 'Français' },
  theme: {
    title: 'Tema',
    hint: 'El claro se lee mejor a pleno sol.',
    system: 'Sistema',
    dark: 'Oscuro',
    light: 'Claro',
  },
  privacy: 'Privacidad',
  usageReports: {
    title: 'Informes de uso',
    hint: 'Datos anónimos de uso y errores. Nunca tus lugares ni búsquedas.',
  },
  deleteAll: {
    title: 'Borrar todos los lugares',
    savedCount_zero: 'Ningún lugar guardado',
    savedCount_one: '{{count}} lugar guardado',
    savedCount_other: '{{count}} lugares guardados',
    question: '¿Borrar todos los lugares?',
    message_zero:
      'No tienes lugares guardados. Se borrarán las copias de datos dañados que queden en el móvil.',
    message_one:
      'Tu lugar guardado se borrará del móvil, con sus avisos y su previsión. No se puede deshacer.',
    message_other:
      'Tus {{count}} lugares guardados se borrarán del móvil, con sus avisos y previsiones. No se puede deshacer.',
    confirm: 'Borrar definitivamente',
    done: 'Se han borrado todos los lugares',
  },
  aboutHint: 'Precisión, privacidad y créditos',
};

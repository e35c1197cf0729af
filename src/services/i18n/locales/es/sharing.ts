import type { sharing as english } from '@/services/i18n/locales/en/sharing';

export const sharing: typeof english = {
  share: 'Compartir',
  directions: 'Ruta',
  addToCalendar: 'Añadir al calendario',
  copyCoordinates: 'Copiar coordenadas',
  search: 'Buscar',
  shareFailed: 'No se ha podido compartir.',
  directionsFailed: 'No se ha podido abrir una app de mapas.',
  message: {
    date: 'Eclipse de Sol, {{date}}',
    times: 'Hora local ({{offset}}):',
    direction: 'Dónde mirar: {{direction}} ({{azimuth}}), {{altitude}}.',
    filter: {
      throughout:
        'Mira solo con gafas de eclipse ISO 12312-2. Aquí no hay ningún momento seguro sin ellas.',
      exceptInTotality:
        'Mira solo con gafas de eclipse ISO 12312-2, salvo mientras el Sol esté tapado por completo. Vuelve a ponértelas antes de que reaparezca.',
    },
    mapLink: 'Mapa: {{link}}',
    appLink: 'En Umbrario: {{link}}',
  },
  calendar: {
    title: 'Eclipse de Sol · {{title}} · {{headline}}',
    saved: 'Añadido a tu calendario',
    permissionDenied: 'Sin acceso al calendario.',
    failed: 'No se ha podido abrir el calendario.',
  },
  copy: {
    coordinatesCopied: 'Copiado: {{coordinates}}',
    message: 'Copiar texto',
    messageCopied: 'Texto copiado',
    failed: 'No se ha podido copiar.',
  },
};

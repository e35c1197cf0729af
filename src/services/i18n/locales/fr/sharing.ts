import type { sharing as english } from '@/services/i18n/locales/en/sharing';

export const sharing: typeof english = {
  share: 'Partager',
  directions: 'Itinéraire',
  addToCalendar: 'Ajouter à l’agenda',
  copyCoordinates: 'Copier les coordonnées',
  search: 'Chercher',
  shareFailed: 'Impossible d’ouvrir le menu de partage.',
  directionsFailed: 'Impossible d’ouvrir une application de cartes.',
  message: {
    date: 'Éclipse de Soleil, {{date}}',
    times: 'Heures locales ({{offset}})\u00A0:',
    direction: 'Où regarder\u00A0: vers {{direction}} ({{azimuth}}), à {{altitude}}.',
    filter: {
      throughout:
        'Ne regardez le Soleil qu’avec des lunettes spéciales éclipse (CE, ISO 12312-2). Ici, ne le regardez à aucun moment à l’œil nu.',
      exceptInTotality:
        'Ne regardez le Soleil qu’avec des lunettes spéciales éclipse (CE, ISO 12312-2), sauf quand il est entièrement caché. Remettez-les avant qu’il réapparaisse.',
    },
    mapLink: 'Carte\u00A0: {{link}}',
    appLink: 'Dans Umbrario\u00A0: {{link}}',
  },
  calendar: {
    title: 'Éclipse de Soleil · {{title}} · {{headline}}',
    saved: 'Éclipse ajoutée à votre agenda',
    permissionDenied: 'L’accès à l’agenda est désactivé.',
    failed: 'Impossible d’ouvrir une application d’agenda.',
  },
  copy: {
    coordinatesCopied: 'Copié\u00A0: {{coordinates}}',
    message: 'Copier le texte',
    messageCopied: 'Texte copié',
    failed: 'La copie a échoué.',
  },
};

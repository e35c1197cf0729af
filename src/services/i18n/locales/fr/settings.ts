import type { settings as english } from '@/services/i18n/locales/en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  safetyHint: 'Six règles pour observer le Soleil',
  display: 'Affichage',
  use24h: 'Format 24\u00A0heures',
  language: { title: 'Langue', system: 'Système', en: 'English', es: 'Español', fr: 'Français' },
  theme: {
    title: 'Thème',
    hint: 'Le thème clair se lit mieux au soleil.',
    system: 'Système',
    dark: 'Sombre',
    light: 'Clair',
  },
  privacy: 'Confidentialité',
  usageReports: {
    title: 'Rapports d’utilisation',
    hint: 'Usage et erreurs, anonymes. Jamais vos lieux ni vos recherches.',
  },
  deleteAll: {
    title: 'Supprimer tous les lieux',
    savedCount_zero: 'Aucun lieu enregistré',
    savedCount_one: '{{count}} lieu enregistré',
    savedCount_other: '{{count}} lieux enregistrés',
    question: 'Supprimer tous les lieux\u00A0?',
    message_zero:
      'Vous n’avez aucun lieu enregistré. Les copies de données endommagées restées sur ce téléphone seront supprimées.',
    message_one:
      'Votre lieu sera supprimé de ce téléphone, avec ses alertes et ses prévisions. Cette action est irréversible.',
    message_other:
      'Vos {{count}} lieux seront supprimés de ce téléphone, avec leurs alertes et leurs prévisions. Cette action est irréversible.',
    confirm: 'Tout supprimer',
    done: 'Tous les lieux sont supprimés',
  },
  aboutHint: 'Précision, confidentialité et crédits',
};

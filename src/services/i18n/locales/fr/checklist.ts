import type { checklist as english } from '@/services/i18n/locales/en/checklist';

export const checklist: typeof english = {
  title: 'Préparer l’éclipse',
  remaining_zero: 'Tout est prêt',
  remaining_one: '{{count}} point à vérifier',
  remaining_other: '{{count}} points à vérifier',
  hint: 'Pensez à charger votre téléphone. Le jour\u00A0J, il n’a pas besoin de réseau.',
  ready: 'Prêt',
  notReady: 'Pas prêt',
  filters: {
    message: 'Marquées CE et ISO\u00A012312-2, sans rayure, pli ni trou. Une paire chacun.',
    unchecked: { title: 'Vérifiez vos lunettes d’éclipse', action: 'Je les ai vérifiées' },
    checked: { title: 'Lunettes d’éclipse vérifiées', action: 'Lire les règles de sécurité' },
  },
  position: {
    title: 'Position exacte activée',
    message: 'Le guide en direct donne les horaires de l’endroit où vous êtes.',
    action: 'Voir l’éclipse d’ici',
  },
  clock: {
    title: 'Aucune erreur d’horloge',
    message: 'Chaque seconde compte\u00A0: laissez l’heure du téléphone en réglage automatique.',
    noFix:
      'La vérification demande une position. Laissez l’heure du téléphone en réglage automatique.',
    action: 'Vérifier à nouveau',
    checked: 'L’horloge a été comparée à l’heure de votre dernière position.',
  },
  notifications: {
    title: 'Notifications activées',
    message: 'Les alertes arrivent même quand l’application est fermée.',
    action: 'Choisir les alertes',
  },
  sound: {
    title: 'Sons d’alerte autorisés',
    message: 'Montez le volume de l’alarme pour les alertes, et celui des médias pour la voix.',
    noNotifications: 'Elles sonneront une fois les notifications autorisées.',
  },
};

import type { position as english } from '@/services/i18n/locales/en/position';

export const position: typeof english = {
  problem: {
    undetermined: {
      title: 'Localisation pas encore autorisée',
      message: 'Autorisez-la pour obtenir les horaires de l’endroit où vous êtes.',
    },
    denied: {
      title: 'Localisation non autorisée',
      message:
        'Autorisez-la dans les réglages du téléphone pour obtenir les horaires de l’endroit où vous êtes.',
    },
    serviceOff: {
      title: 'Localisation désactivée',
      message:
        'Activez-la sur votre téléphone pour obtenir les horaires de l’endroit où vous êtes.',
    },
    approximate: {
      title: 'Position exacte désactivée',
      message:
        'Une position approximative peut être fausse de plusieurs kilomètres. Activez la position exacte.',
    },
  },
  action: {
    undetermined: 'Autoriser la localisation',
    denied: 'Ouvrir les réglages',
    serviceOff: 'Activer la localisation',
    approximate: 'Activer la position exacte',
  },
  timeout: {
    title: 'Pas encore de position',
    message: 'Sortez à ciel ouvert et réessayez, ou cherchez une ville.',
  },
  slowFix: 'Comptez une minute, moins à ciel ouvert.',
  deniedHint: 'Localisation non autorisée. Utilisez la recherche ou la carte.',
  settingsUnavailable: 'Impossible d’ouvrir les réglages du téléphone.',
};

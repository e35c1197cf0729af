import type { safety as english } from '@/services/i18n/locales/en/safety';

export const safety: typeof english = {
  welcomeTitle: 'Bienvenue dans Umbrario',
  title: 'Protégez vos yeux',
  intro: 'Six règles avant d’observer. Le Soleil peut brûler la rétine à vie, sans douleur.',
  rules: {
    certifiedFilters: {
      title: 'Portez des lunettes spéciales éclipse',
      message: 'Vérifiez le marquage CE et la norme ISO\u00A012312-2.',
    },
    sunglasses: {
      title: 'Jamais de lunettes de soleil',
      message: 'Même très foncées. Ni radiographie, ni verre fumé, ni autre protection de fortune.',
    },
    noSafeMoment: {
      title: 'Annulaire ou partielle\u00A0: jamais\u00A0à\u00A0l’œil\u00A0nu',
      message: 'Gardez vos lunettes chaque fois que vous regardez.',
    },
    optics: {
      title: 'Appareils photo et jumelles exigent leur propre filtre',
      message: 'Il se fixe à l’avant. N’y mettez jamais l’œil avec des lunettes d’éclipse.',
    },
    damagedFilters: {
      title: 'Jetez les lunettes abîmées',
      message: 'Vérifiez qu’elles n’ont ni rayure, ni pli, ni trou.',
    },
    children: {
      title: 'Surveillez les enfants',
      message: 'Restez avec eux et vérifiez que leurs lunettes tiennent bien.',
    },
  },
  moreRules: 'Règles suivantes',
  acknowledge: 'J’ai compris',
};

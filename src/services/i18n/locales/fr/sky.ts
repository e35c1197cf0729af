import type { sky as english } from '@/services/i18n/locales/en/sky';

export const sky: typeof english = {
  timeSlider: 'Heure du dessin du ciel',
  beads: 'Grains de Baily',
  hills: 'Relief à {{altitude}}°',
  hiddenRing: 'L’anneau, masqué',
  hiddenSun: 'Le Soleil, masqué',
  timelineTitle: {
    total: 'La totalité, seconde par seconde',
    annular: 'L’anneau, seconde par seconde',
  },
  steps: {
    totalityStart: {
      title: 'Dernier rayon',
      preview: 'Derniers grains',
      onTime: 'Derrière les monts de la Lune',
      early: '{{duration}} plus tôt, derrière des monts lunaires',
      late: '{{duration}} plus tard, par une vallée lunaire',
    },
    unfilteredStart: {
      title: 'Sans lunettes',
      details: 'Pendant {{duration}}, avec le guide',
    },
    unfilteredEnd: { title: 'Lunettes à remettre', details: 'Alerte {{duration}} avant' },
    totalityEnd: {
      title: 'Retour du Soleil',
      preview: 'Premiers grains',
      onTime: 'Par une vallée lunaire',
      early: '{{duration}} plus tôt, par une vallée lunaire',
      late: '{{duration}} plus tard, après des monts lunaires',
    },
    annularityStart: {
      title: 'L’anneau se ferme',
      preview: 'Fermeture',
      onTime: 'Dégagé des monts de la Lune',
      early: '{{duration}} plus tôt, par des vallées lunaires',
      late: '{{duration}} plus tard, après des monts lunaires',
    },
    annularityEnd: {
      title: 'L’anneau se rompt',
      preview: 'Rupture',
      onTime: 'Sur un mont lunaire',
      early: '{{duration}} plus tôt, sur un mont lunaire',
      late: '{{duration}} plus tard, par des vallées lunaires',
    },
  },
  shortfall: {
    absent: {
      total:
        'Ici, le Soleil ne cesse de briller par les vallées de la Lune\u00A0: il n’y a pas de vraie totalité.',
      annular:
        'Ici, les montagnes de la Lune découpent l’anneau en grains. Il ne se ferme jamais tout à fait.',
    },
    short: {
      total: 'Ici, les vallées de la Lune réduisent la vraie totalité à {{duration}}.',
      annular: 'Ici, les montagnes de la Lune ne laissent l’anneau complet que {{duration}}.',
    },
  },
  filterRule:
    'Pour ce point exact. Le reste du temps, et dès que le Soleil brille, portez des lunettes spéciales éclipse (ISO\u00A012312-2).',
  noUnfilteredInterval: {
    approximate:
      'Portez des lunettes spéciales éclipse (ISO\u00A012312-2) dès que le Soleil brille. Le moment de les enlever dépend de votre position exacte.',
    total:
      'Ici, la totalité est trop courte ou trop incertaine pour regarder à l’œil nu. Gardez toujours vos lunettes spéciales éclipse (ISO\u00A012312-2).',
    annular:
      'L’anneau, c’est la lumière directe du Soleil. Gardez toujours vos lunettes spéciales éclipse (ISO\u00A012312-2).',
  },
};

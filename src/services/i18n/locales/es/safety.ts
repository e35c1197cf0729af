import type { safety as english } from '@/services/i18n/locales/en/safety';

export const safety: typeof english = {
  welcomeTitle: 'Te damos la bienvenida',
  title: 'Protege tus ojos',
  intro: 'Seis normas antes de mirar. El Sol puede dañar la vista para siempre, sin dolor.',
  rules: {
    certifiedFilters: {
      title: 'Usa solo filtros certificados',
      message: 'Busca la norma ISO\u00A012312-2 en tus gafas de eclipse.',
    },
    sunglasses: {
      title: 'Las gafas de sol no protegen',
      message: 'Por oscuras que sean. Tampoco las radiografías ni los cristales ahumados.',
    },
    noSafeMoment: {
      title: 'Anular o parcial: ningún momento es seguro',
      message: 'Usa el filtro siempre que mires.',
    },
    optics: {
      title: 'Las cámaras y los prismáticos necesitan su propio filtro',
      message: 'Va delante del objetivo. Las gafas de eclipse no sirven para mirar por ellos.',
    },
    damagedFilters: {
      title: 'Tira los filtros dañados',
      message: 'Comprueba antes que no tengan arañazos, dobleces ni agujeros.',
    },
    children: {
      title: 'Vigila a los niños',
      message: 'Quédate con ellos y comprueba que las gafas les ajustan bien.',
    },
  },
  moreRules: 'Hay más normas',
  acknowledge: 'Entendido',
};

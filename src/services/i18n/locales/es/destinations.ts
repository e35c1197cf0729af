import type { destinations as english } from '@/services/i18n/locales/en/destinations';

export const destinations: typeof english = {
  title: {
    inView: 'Dónde puedes verlo',
    insidePath: 'Bien dentro de la franja',
    centralPhase: { total: 'Dónde ver la totalidad', annular: 'Dónde ver el anillo' },
    longerPhase: { total: 'Para una totalidad más larga', annular: 'Para un anillo más largo' },
  },
  openView: 'Vista libre cerca de {{name}}',
  abroad: '{{name}}, {{country}}',
  route: '{{distance}} al {{direction}}',
  acrossWater: 'cruzando el mar',
  sunAltitude: 'Sol a {{altitude}}',
  sunOnHorizon: 'Sol en el horizonte',
  caveat: 'Los montes salen de un modelo del terreno, sin árboles ni edificios.',
  openCompass: 'Comprueba la vista con la brújula',
};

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
  acrossWater: 'Cruzando el mar',
  sunAltitude: 'Sol a {{degrees}}°',
  sunOnHorizon: 'Sol rasante',
  missing: {
    total:
      'A menos de {{distance}} no hay en este país ninguna localidad recomendable para ver la totalidad.',
    annular:
      'A menos de {{distance}} no hay en este país ninguna localidad recomendable para ver el anillo.',
  },
  openMap: 'Ver la franja en el mapa',
  caveat: 'Vista según un modelo del terreno, sin árboles ni edificios.',
  openCompass: 'Compruébala con la brújula',
};

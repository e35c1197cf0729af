import type { destinations as english } from '@/services/i18n/locales/en/destinations';

export const destinations: typeof english = {
  title: {
    inView: 'Dónde puedes verlo',
    insidePath: 'Bien dentro de la franja',
    centralPhase: { total: 'Dónde ver la totalidad', annular: 'Dónde ver el anillo' },
    longerPhase: {
      total: 'Para una totalidad más larga',
      annular: 'Para ver el anillo más tiempo',
    },
  },
  openView: 'Vista libre cerca de {{name}}',
  abroad: '{{name}}, {{country}}',
  route: '{{distance}} al {{direction}}',
  acrossWater: 'Hay que cruzar el mar',
  sunAltitude: 'Sol a {{degrees}}°',
  sunOnHorizon: 'Sol rasante',
  missing: {
    total:
      'A menos de {{distance}} no hay en este país ninguna localidad recomendable para ver la totalidad.',
    annular:
      'A menos de {{distance}} no hay en este país ninguna localidad recomendable para ver el anillo.',
  },
  openMap: 'Ver la franja en el mapa',
  caveat: 'Los montes salen de un modelo del terreno, sin árboles ni edificios.',
  openCompass: 'Comprobar con la brújula',
};

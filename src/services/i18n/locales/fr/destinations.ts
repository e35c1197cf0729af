import type { destinations as english } from '@/services/i18n/locales/en/destinations';

export const destinations: typeof english = {
  title: {
    inView: 'D’où voir l’éclipse',
    insidePath: 'Bien à l’intérieur de la bande',
    centralPhase: { total: 'Où voir la totalité', annular: 'Où voir l’anneau' },
    longerPhase: {
      total: 'Pour une totalité plus longue',
      annular: 'Pour voir l’anneau plus longtemps',
    },
  },
  openView: 'Vue dégagée, secteur {{name}}',
  abroad: '{{name}}, {{country}}',
  route: '{{distance}} {{direction}}',
  acrossWater: 'Accès par la mer',
  sunAltitude: 'Soleil à {{degrees}}°',
  sunOnHorizon: 'Soleil sur l’horizon',
  missing: {
    total:
      'À moins de {{distance}}, aucune ville de ce pays n’est à conseiller pour voir la totalité.',
    annular:
      'À moins de {{distance}}, aucune ville de ce pays n’est à conseiller pour voir l’anneau.',
  },
  openMap: 'Voir la bande sur la carte',
  caveat: 'Le relief vient d’un modèle de terrain, sans arbres ni bâtiments.',
  openCompass: 'Vérifier avec la boussole',
};

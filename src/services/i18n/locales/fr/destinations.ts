import type { destinations as english } from '@/services/i18n/locales/en/destinations';

export const destinations: typeof english = {
  title: {
    inView: 'Où la voir',
    insidePath: 'Bien à l’intérieur de la bande',
    centralPhase: { total: 'Où voir la totalité', annular: 'Où voir l’anneau' },
    longerPhase: { total: 'Pour une totalité plus longue', annular: 'Pour un anneau plus long' },
  },
  openView: 'Vue dégagée, secteur {{name}}',
  abroad: '{{name}}, {{country}}',
  route: '{{distance}} {{direction}}',
  acrossWater: 'Par-delà la mer',
  sunAltitude: 'Soleil à {{degrees}}°',
  sunOnHorizon: 'Soleil sur l’horizon',
  missing: {
    total:
      'À moins de {{distance}}, aucune ville de ce pays n’est à conseiller pour voir la totalité.',
    annular:
      'À moins de {{distance}}, aucune ville de ce pays n’est à conseiller pour voir l’anneau.',
  },
  openMap: 'Voir la bande sur la carte',
  caveat: 'La vue vient d’un modèle du relief, sans arbres ni bâtiments.',
  openCompass: 'Vérifier avec la boussole',
};

export const destinations = {
  title: {
    inView: 'Where you can see it',
    insidePath: 'Safely inside the path',
    centralPhase: { total: 'Where you can see totality', annular: 'Where you can see the ring' },
    longerPhase: { total: 'For a longer totality', annular: 'For a longer ring' },
  },
  openView: 'Open view near {{name}}',
  abroad: '{{name}}, {{country}}',
  route: '{{distance}} {{direction}}',
  acrossWater: 'Across the water',
  sunAltitude: 'Sun {{degrees}}° high',
  sunOnHorizon: 'Sun on horizon',
  missing: {
    total: 'There is no town to recommend for totality in this country within {{distance}}.',
    annular: 'There is no town to recommend for the ring in this country within {{distance}}.',
  },
  openMap: 'See the path on the map',
  caveat: 'Hills come from a terrain model, without trees or buildings.',
  openCompass: 'Check the view with the compass',
};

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
  acrossWater: 'across the water',
  sunAltitude: 'Sun {{altitude}}',
  sunOnHorizon: 'Sun on the horizon',
  caveat: 'Hills come from a terrain model, without trees or buildings.',
  openCompass: 'Check your view with the compass',
};

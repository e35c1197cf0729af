import type { about as english } from '@/services/i18n/locales/en/about';

export const about: typeof english = {
  title: 'Acerca de Umbrario',
  tagline: 'El horario de la sombra de la Luna',
  version: 'Versión {{version}}',
  accuracy: {
    title: 'La precisión de las horas',
    calculation: {
      title: 'Se calculan en tu móvil',
      text: 'Parten de los elementos de eclipses de la NASA y de un valor actualizado de la rotación terrestre. En 308 puntos de prueba difieren menos de 0,6 segundos de un cálculo independiente con las efemérides del JPL, y casi siempre menos de una décima.',
    },
    lunarLimb: {
      title: 'La Luna tiene valles',
      text: 'La tabla de horas es para una Luna lisa, como las oficiales. «Segundo a segundo» y la guía en directo usan el perfil real de la Luna, con un error de un segundo aproximadamente. Lo que ves manda siempre sobre el reloj.',
    },
    horizon: {
      title: 'Montes en el horizonte',
      text: 'Para enero de 2028 en España y Portugal, Umbrario conoce el relieve en cuadros de unos 250\u00A0m. Acierta la vista en unos 9 de cada 10 puntos, pero no incluye árboles ni edificios. En los demás casos supone un horizonte llano. Comprueba antes la vista con la brújula.',
    },
  },
  verdicts: {
    title: 'Datos oficiales',
    derivation: {
      title: 'Se refieren al centro urbano',
      text: 'Para los eclipses de agosto de 2026, agosto de 2027 y enero de 2028, el dato de cada municipio español se obtiene de los mapas del Instituto Geográfico Nacional (IGN), en el centro urbano. Los de 2027 y 2028 tienen una precisión de 1 km aproximadamente.',
    },
    precedence: {
      title: 'Si tu punto es distinto',
      text: 'Un límite puede cruzar un municipio. El dato oficial prevalece, y Umbrario te dice además qué calcula para tu punto exacto. A menos de 2 km de un límite indica «En el límite». Donde no hay dato oficial, se usa el cálculo.',
    },
  },
  privacy: {
    title: 'Qué sale de tu móvil',
    position: {
      title: 'Tus lugares y búsquedas no salen',
      text: 'Tampoco tu posición exacta, salvo que la envíes tú. No hay cuentas, anuncios ni seguimiento entre aplicaciones.',
    },
    sharing: {
      title: 'Un punto exacto, si lo envías',
      text: '«Compartir» y «Añadir al calendario» pasan el nombre, las coordenadas y las horas del lugar a la aplicación que elijas. «Ruta» pasa las coordenadas a tu aplicación de mapas.',
    },
    forecast: {
      title: 'Puntos aproximados, para las nubes',
      text: 'Para la previsión y el historial de nubes, Open-Meteo recibe el punto y las localidades cercanas, redondeados a unos 11 km.',
    },
    map: {
      title: 'La zona que miras en el mapa',
      text: 'Con conexión, Mapbox ve qué zona miras en la pantalla del mapa. Las vistas previas se dibujan sin conexión.',
    },
    reports: {
      title: 'Informes de uso, si están activados',
      text: 'PostHog recibe qué pantallas y funciones se usan y en qué parte del código ha habido un error, con un identificador aleatorio.',
    },
    note: 'Como cualquier servidor, Open-Meteo, Mapbox y PostHog ven también tu dirección IP.',
  },
  credits: {
    title: 'Créditos',
    linkFailed: 'No se ha podido abrir el enlace.',
    eclipses: {
      title: 'Predicción de eclipses',
      text: 'Eclipse Predictions by Fred Espenak, NASA’s GSFC',
    },
    verdicts: {
      title: 'Datos oficiales',
      text: 'Información astronómica oficial proporcionada por el Instituto Geográfico Nacional a partir de cálculos realizados por el Observatorio Astronómico Nacional. Obra derivada, CC\u00A0BY\u00A04.0',
    },
    municipalities: {
      title: 'Municipios de España',
      text: 'Instituto Geográfico Nacional (IGN), CC\u00A0BY\u00A04.0',
    },
    rotation: {
      title: 'Rotación terrestre',
      text: 'Delta T del IERS y del Observatorio Naval de EE. UU.',
    },
    lunarLimb: {
      title: 'Montañas y valles de la Luna',
      text: 'Lunar Orbiter Laser Altimeter (LOLA), NASA',
    },
    terrain: { title: 'Relieve', text: 'Viewfinder Panoramas, de Jonathan de Ferranti' },
    coastalTerrain: {
      title: 'Relieve de Baleares y de las costas',
      text: 'Modelos LiDAR de Sonny, a partir del PNOA-LiDAR del IGN, CC\u00A0BY\u00A04.0',
    },
    ephemeris: {
      title: 'Efemérides de referencia',
      text: 'DE421, Jet Propulsion Laboratory de la NASA',
    },
    planets: { title: 'Planetas', text: 'Astronomy Engine, de Don Cross, licencia MIT' },
    places: { title: 'Topónimos', text: 'GeoNames, CC\u00A0BY\u00A04.0' },
    pointsOfInterest: {
      title: 'Playas y lugares de interés',
      text: 'Wikipedia (CC\u00A0BY-SA), © Colaboradores de OpenStreetMap (ODbL), GeoNames (CC\u00A0BY\u00A04.0), Pleiades (CC\u00A0BY\u00A03.0), Who’s On First y las guías de playas del MITECO (España) y la APA (Portugal)',
    },
    airports: { title: 'Aeropuertos', text: 'OurAirports, dominio público' },
    countries: { title: 'Nombres de países', text: 'Unicode CLDR, licencia Unicode' },
    coastline: {
      title: 'Costas y límites de husos horarios',
      text: '© Colaboradores de OpenStreetMap, ODbL',
    },
    offlineMap: { title: 'Mapa sin conexión', text: 'Natural Earth, dominio público' },
    onlineMap: { title: 'Mapa con conexión', text: '© Mapbox, © OpenStreetMap' },
    timeZones: { title: 'Husos horarios', text: 'Base de datos de la IANA, dominio público' },
    forecast: {
      title: 'Previsión e historial de nubes',
      text: 'Datos meteorológicos de Open-Meteo.com, CC\u00A0BY\u00A04.0. El historial contiene información modificada del Servicio de Cambio Climático de Copernicus (ERA5)',
    },
    compass: {
      title: 'Brújula',
      text: 'World Magnetic Model, de NOAA NCEI y el British Geological Survey',
    },
    fonts: { title: 'Tipografías', text: 'Fraunces e Inter, SIL Open Font License' },
    icons: { title: 'Iconos', text: 'Ionicons, licencia MIT' },
  },
};

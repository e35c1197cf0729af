import type { about as english } from '@/services/i18n/locales/en/about';

export const about: typeof english = {
  title: 'À propos d’Umbrario',
  tagline: 'Les horaires de l’ombre de la Lune',
  version: 'Version {{version}}',
  accuracy: {
    title: 'La précision des horaires',
    calculation: {
      title: 'Calculés sur votre téléphone',
      text: 'Les horaires viennent des éléments d’éclipse de la NASA et d’une valeur récente de la rotation de la Terre. En 308 points de contrôle, ils concordent avec un calcul indépendant, fondé sur les éphémérides du JPL, à 0,6 seconde près, et le plus souvent au dixième.',
    },
    lunarLimb: {
      title: 'La Lune a des vallées',
      text: 'Comme les tables officielles, le tableau des horaires suppose une Lune lisse. «\u00A0Seconde par seconde\u00A0» et le guide en direct suivent son vrai profil, à une seconde près environ. Ce que vous voyez l’emporte toujours sur l’horloge.',
    },
    horizon: {
      title: 'Le relief à l’horizon',
      text: 'Pour janvier 2028 en Espagne et au Portugal, Umbrario connaît la ligne d’horizon par carrés d’environ 250\u00A0m. Le résultat est juste environ 9 fois sur 10, mais ignore arbres et bâtiments. Ailleurs, l’horizon est supposé plat. Vérifiez la vue à l’avance avec la boussole.',
    },
  },
  verdicts: {
    title: 'Verdicts officiels',
    derivation: {
      title: 'Lus au centre-ville',
      text: 'Pour les éclipses d’août 2026, d’août 2027 et de janvier 2028, le verdict de chaque commune espagnole est tiré des cartes de l’Institut géographique national espagnol (IGN), lues au centre-ville. Celles de 2027 et de 2028 sont précises à 1\u00A0km près environ.',
    },
    precedence: {
      title: 'Quand votre point diffère',
      text: 'Une limite peut traverser une commune. Le verdict officiel prime, et Umbrario vous donne aussi son calcul pour votre point exact. À moins de 2\u00A0km d’une limite, il indique «\u00A0En limite\u00A0». Sans verdict officiel, c’est le calcul qui s’applique.',
    },
  },
  privacy: {
    title: 'Ce qui quitte votre téléphone',
    position: {
      title: 'Vos lieux et vos recherches restent ici',
      text: 'Votre position exacte aussi, sauf si vous la transmettez. Ni compte, ni publicité, ni suivi entre applications.',
    },
    sharing: {
      title: 'Un point exact, quand vous l’envoyez',
      text: '«\u00A0Partager\u00A0» et «\u00A0Ajouter à l’agenda\u00A0» transmettent le nom du lieu, ses coordonnées et ses horaires à l’application choisie. «\u00A0Itinéraire\u00A0» transmet les coordonnées à votre application de cartes.',
    },
    forecast: {
      title: 'Des points arrondis, pour les nuages',
      text: 'Pour les prévisions et l’historique des nuages, Open-Meteo reçoit le point et les villes voisines, arrondis à environ 11\u00A0km.',
    },
    map: {
      title: 'La zone affichée sur la carte',
      text: 'Quand vous êtes en ligne, Mapbox sait quelle zone vous consultez sur la carte. Les petits aperçus sont dessinés hors ligne.',
    },
    reports: {
      title: 'Les rapports d’utilisation, s’ils sont activés',
      text: 'PostHog reçoit, sous un identifiant aléatoire, les écrans et fonctions utilisés, et l’endroit du code où une erreur s’est produite.',
    },
    note: 'Comme tout serveur, Open-Meteo, Mapbox et PostHog voient aussi votre adresse IP.',
  },
  credits: {
    title: 'Crédits',
    linkFailed: 'Impossible d’ouvrir ce lien.',
    eclipses: {
      title: 'Prédictions d’éclipses',
      text: 'Eclipse Predictions by Fred Espenak, NASA’s GSFC',
    },
    verdicts: {
      title: 'Verdicts officiels',
      text: 'Informations astronomiques officielles fournies par l’Institut géographique national espagnol, d’après les calculs de l’Observatoire astronomique national. Œuvre dérivée, CC\u00A0BY\u00A04.0',
    },
    municipalities: {
      title: 'Communes espagnoles',
      text: 'Institut géographique national espagnol (IGN), CC\u00A0BY\u00A04.0',
    },
    rotation: {
      title: 'Rotation de la Terre',
      text: 'Delta T de l’IERS et de l’Observatoire naval des États-Unis',
    },
    lunarLimb: {
      title: 'Montagnes et vallées de la Lune',
      text: 'Lunar Orbiter Laser Altimeter (LOLA), NASA',
    },
    terrain: { title: 'Relief', text: 'Viewfinder Panoramas, de Jonathan de Ferranti' },
    coastalTerrain: {
      title: 'Relief des Baléares et des côtes',
      text: 'Modèles LiDAR de Sonny, d’après le PNOA-LiDAR de l’IGN espagnol, CC\u00A0BY\u00A04.0',
    },
    ephemeris: { title: 'Éphémérides de référence', text: 'DE421, NASA Jet Propulsion Laboratory' },
    planets: { title: 'Planètes', text: 'Astronomy Engine, de Don Cross, licence MIT' },
    places: { title: 'Noms de lieux', text: 'GeoNames, CC\u00A0BY\u00A04.0' },
    pointsOfInterest: {
      title: 'Plages et sites',
      text: 'Wikipédia (CC\u00A0BY-SA), © les contributeurs d’OpenStreetMap (ODbL), GeoNames (CC\u00A0BY\u00A04.0), Pleiades (CC\u00A0BY\u00A03.0), Who’s On First, et les guides des plages du MITECO (Espagne) et de l’APA (Portugal)',
    },
    airports: { title: 'Aéroports', text: 'OurAirports, domaine public' },
    countries: { title: 'Noms de pays', text: 'Unicode CLDR, licence Unicode' },
    coastline: {
      title: 'Côtes et limites des fuseaux horaires',
      text: '© les contributeurs d’OpenStreetMap, ODbL',
    },
    offlineMap: { title: 'Carte hors ligne', text: 'Natural Earth, domaine public' },
    onlineMap: { title: 'Carte en ligne', text: '© Mapbox, © OpenStreetMap' },
    timeZones: { title: 'Fuseaux horaires', text: 'IANA Time Zone Database, domaine public' },
    forecast: {
      title: 'Prévisions et historique des nuages',
      text: 'Données météo d’Open-Meteo.com, CC\u00A0BY\u00A04.0. L’historique contient des informations modifiées du service Copernicus concernant le changement climatique (ERA5)',
    },
    compass: {
      title: 'Boussole',
      text: 'World Magnetic Model, NOAA NCEI et British Geological Survey',
    },
    fonts: { title: 'Polices', text: 'Fraunces et Inter, SIL Open Font License' },
    icons: { title: 'Icônes', text: 'Ionicons, licence MIT' },
  },
};

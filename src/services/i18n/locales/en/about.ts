export const about = {
  title: 'About Umbrario',
  tagline: 'The timetable of the Moon’s shadow',
  version: 'Version {{version}}',
  accuracy: {
    title: 'How accurate the times are',
    calculation: {
      title: 'Calculated on your phone',
      text: 'Times come from NASA’s eclipse elements and an up-to-date figure for the Earth’s rotation. At 308 test spots they agree with a separate calculation from JPL’s ephemeris to within 0.6 seconds, and usually to a tenth.',
    },
    lunarLimb: {
      title: 'The Moon has valleys',
      text: 'The table of times is for a smooth Moon, like the official ones. “Second by second” and the live guide use the Moon’s real outline, and are good to about a second. What you see always overrides the clock.',
    },
    horizon: {
      title: 'Hills on the horizon',
      text: 'For January 2028 in Spain and Portugal, Umbrario knows the skyline in squares of about 250\u00A0m. It gives the right view at about 9 spots in 10, but has no trees or buildings. Elsewhere the horizon is taken as level. Check your view with the compass beforehand.',
    },
  },
  verdicts: {
    title: 'Official verdicts',
    derivation: {
      title: 'Read at the town centre',
      text: 'For the eclipses of August 2026, August 2027 and January 2028, each Spanish municipality’s verdict is derived from the maps of the National Geographic Institute (IGN), read at the town centre. The 2027 and 2028 maps are accurate to about 1 km.',
    },
    precedence: {
      title: 'When your spot differs',
      text: 'A limit can cross a municipality. The official verdict stands, and Umbrario also tells you what it calculates for your exact spot. Within 2 km of a limit it says “On the limit”. Where there is no official verdict, the calculation applies.',
    },
  },
  privacy: {
    title: 'What leaves your phone',
    position: {
      title: 'Your places and searches stay here',
      text: 'So does your exact position, unless you pass it on. There is no account, no advertising and no tracking across apps.',
    },
    sharing: {
      title: 'An exact spot, when you send it',
      text: 'Share and Add to calendar pass the place’s name, coordinates and times to the app you choose. Directions passes the coordinates to your maps app.',
    },
    forecast: {
      title: 'Rounded points, for the cloud',
      text: 'For the forecast and the cloud history, Open-Meteo receives the spot, and towns near it, rounded to about 11 km.',
    },
    map: {
      title: 'The area you view on the map',
      text: 'Mapbox sees which area you view on the Map screen when you are online. The small map previews are drawn offline.',
    },
    reports: {
      title: 'Usage reports, if switched on',
      text: 'PostHog receives which screens and features are used, and where in the code an error occurred, under a random identifier.',
    },
    note: 'Like any server, Open-Meteo, Mapbox and PostHog also see your IP address.',
  },
  credits: {
    title: 'Credits',
    linkFailed: 'That link could not be opened.',
    eclipses: {
      title: 'Eclipse predictions',
      text: 'Eclipse Predictions by Fred Espenak, NASA’s GSFC',
    },
    verdicts: {
      title: 'Official verdicts',
      text: 'Official astronomical information provided by the National Geographic Institute based on calculations made by the National Astronomical Observatory. Derived work, CC\u00A0BY\u00A04.0',
    },
    municipalities: {
      title: 'Spanish municipalities',
      text: 'National Geographic Institute (IGN), CC\u00A0BY\u00A04.0',
    },
    rotation: {
      title: 'The Earth’s rotation',
      text: 'Delta T from the IERS and the US Naval Observatory',
    },
    lunarLimb: {
      title: 'The Moon’s mountains and valleys',
      text: 'Lunar Orbiter Laser Altimeter (LOLA), NASA',
    },
    terrain: { title: 'Terrain', text: 'Viewfinder Panoramas, by Jonathan de Ferranti' },
    coastalTerrain: {
      title: 'Terrain of the Balearics and coasts',
      text: 'Sonny’s LiDAR models, from IGN’s PNOA-LiDAR, CC\u00A0BY\u00A04.0',
    },
    ephemeris: { title: 'Reference ephemeris', text: 'DE421, NASA Jet Propulsion Laboratory' },
    planets: { title: 'Planets', text: 'Astronomy Engine by Don Cross, MIT licence' },
    places: { title: 'Place names', text: 'GeoNames, CC\u00A0BY\u00A04.0' },
    pointsOfInterest: {
      title: 'Beaches and landmarks',
      text: 'Wikipedia (CC\u00A0BY-SA), © OpenStreetMap contributors (ODbL), GeoNames (CC\u00A0BY\u00A04.0), Pleiades (CC\u00A0BY\u00A03.0), Who’s On First, and the beach guides of MITECO (Spain) and APA (Portugal)',
    },
    airports: { title: 'Airports', text: 'OurAirports, public domain' },
    countries: { title: 'Country names', text: 'Unicode CLDR, Unicode licence' },
    coastline: {
      title: 'Coastlines and time zone borders',
      text: '© OpenStreetMap contributors, ODbL',
    },
    offlineMap: { title: 'Offline map', text: 'Natural Earth, public domain' },
    onlineMap: { title: 'Online map', text: '© Mapbox, © OpenStreetMap' },
    timeZones: { title: 'Time zones', text: 'IANA Time Zone Database, public domain' },
    forecast: {
      title: 'Cloud forecast and history',
      text: 'Weather data by Open-Meteo.com, CC\u00A0BY\u00A04.0. The history contains modified Copernicus Climate Change Service information (ERA5)',
    },
    compass: {
      title: 'Compass',
      text: 'World Magnetic Model, NOAA NCEI and the British Geological Survey',
    },
    fonts: { title: 'Typefaces', text: 'Fraunces and Inter, SIL Open Font License' },
    icons: { title: 'Icons', text: 'Ionicons, MIT licence' },
  },
};

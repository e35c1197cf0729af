import { readGoogleMapsLink } from './googleMaps';
import {
  decodeComponent,
  DEGREES,
  getAtSignPosition,
  getAxisParameters,
  getFragmentViewport,
  getParameter,
  getPathSegments,
  joinAxes,
  type LinkContent,
  type LinkReader,
  matchAxes,
} from './linkParts';
import { ALPHANUMERIC_DIGITS, decodeMortonCode, type MortonFormat } from './mortonCode';

const OPEN_STREET_MAP_CODE: MortonFormat = {
  alphabet: `${ALPHANUMERIC_DIGITS}_~`,
  firstAxis: 'longitude',
};
const GE0_CODE: MortonFormat = { alphabet: `${ALPHANUMERIC_DIGITS}-_`, firstAxis: 'latitude' };
const GEOHASH: MortonFormat = {
  alphabet: '0123456789bcdefghjkmnpqrstuvwxyz',
  firstAxis: 'longitude',
};

const COMMA_PAIR_PATTERN = new RegExp(`^${DEGREES},${DEGREES}`);
const BING_POINT_PATTERN = new RegExp(String.raw`^(?:pos\.|point\.)?${DEGREES}[_~]${DEGREES}`);

/** RFC 5870. Android adds `q`, and writes "0,0" where only `q` is known. */
function readGeoUri(url: URL): LinkContent {
  const [path] = decodeComponent(url.host || url.pathname).split(';');
  const position = /^0(?:\.0+)?,0(?:\.0+)?$/.test(path) ? undefined : path;
  const query = getParameter(url, 'q');
  return query === undefined ? { pin: position } : { query, viewport: position };
}

/** `ll` is a pin when the link gives it a name, and else the centre of the map. */
function readAppleMapsLink(url: URL): LinkContent {
  const query = getParameter(url, 'q', 'query', 'address', 'name');
  const position = getParameter(url, 'll');
  return {
    pin: getParameter(url, 'daddr', 'destination', 'coordinate') ?? (query && position),
    query,
    viewport: position ?? getParameter(url, 'center', 'sll'),
  };
}

/** A short link encodes its position, which is a marker if the link has the parameter `m`. */
function readOpenStreetMapLink(url: URL): LinkContent {
  const code = /^\/go\/([\w~]{4,10})-*$/.exec(url.pathname)?.[1];
  const encodedPosition = code && decodeMortonCode(code, OPEN_STREET_MAP_CODE);
  return {
    pin:
      joinAxes(getParameter(url, 'mlat'), getParameter(url, 'mlon')) ??
      (getParameter(url, 'route')?.split(';').slice(1).at(-1) || undefined) ??
      getParameter(url, 'to', 'marker') ??
      (url.searchParams.has('m') ? encodedPosition : undefined) ??
      (url.pathname === '/' ? undefined : getAxisParameters(url)),
    query: getParameter(url, 'query'),
    viewport: getFragmentViewport(url) ?? encodedPosition ?? getAxisParameters(url),
  };
}

function readWazeLink(url: URL): LinkContent {
  const geohash = /^\/ul\/h([\db-hjkmnp-z]{6,12})$/.exec(url.pathname)?.[1];
  const destination = getParameter(url, 'to');
  return {
    pin:
      (destination?.startsWith('ll.') ? destination.slice(3) : undefined) ??
      getParameter(url, 'll', 'latlng') ??
      (geohash && decodeMortonCode(geohash, GEOHASH)) ??
      getAxisParameters(url),
    query: getParameter(url, 'q'),
  };
}

function readBingMapsLink(url: URL): LinkContent {
  const lastStop = getParameter(url, 'rtp')?.split('~').slice(1).at(-1);
  return {
    pin:
      matchAxes(lastStop, BING_POINT_PATTERN) ??
      lastStop?.match(/^adr\.(.+)/)?.[1] ??
      matchAxes(getParameter(url, 'sp', 'ppois'), BING_POINT_PATTERN),
    query: getParameter(url, 'q', 'where1'),
    viewport: matchAxes(getParameter(url, 'cp'), BING_POINT_PATTERN),
  };
}

function readOsmAndLink(url: URL): LinkContent {
  return {
    pin: getParameter(url, 'finish', 'end', 'pin') ?? getAxisParameters(url),
    viewport: getFragmentViewport(url),
  };
}

/** The first segment is coordinates, or a zoom digit and nine position digits. */
function readOrganicMapsLink(url: URL): LinkContent {
  const segment = url.protocol.startsWith('http') ? getPathSegments(url)[0] : url.host;
  const isCode = /^[\w-]{10}$/.test(segment);
  return {
    pin:
      getParameter(url, 'dll', 'll') ??
      (isCode ? decodeMortonCode(segment.slice(1), GE0_CODE) : undefined) ??
      matchAxes(segment, COMMA_PAIR_PATTERN),
    query: getParameter(url, 'query'),
  };
}

/** Xavier Jubier's eclipse maps put a marker at `Lat` and `Lng`. */
function readJubierLink(url: URL): LinkContent {
  return { pin: getAxisParameters(url) };
}

/** A page is for "@latitude,longitude" or for "country/town". */
function readTimeAndDateLink(url: URL): LinkContent {
  const town = /^\/(?:eclipse\/in|sun|moon|worldclock)\/([a-z-]+)\/([a-z-]+)/.exec(url.pathname);
  return {
    pin: getAtSignPosition(url) ?? getParameter(url, 'n')?.match(/^@(.+,.+)/)?.[1],
    query: town ? `${town[2]}, ${town[1]}`.replaceAll('-', ' ') : undefined,
  };
}

function readSunCalcLink(url: URL): LinkContent {
  return { pin: matchAxes(url.hash.slice('#/'.length), COMMA_PAIR_PATTERN) };
}

/** Yandex puts the longitude first, except in a route. */
function readYandexMapsLink(url: URL): LinkContent {
  const readReversedPair = (...names: string[]): string | undefined => {
    const [longitude, latitude] = getParameter(url, ...names)?.split(',') ?? [];
    return joinAxes(latitude, longitude);
  };
  return {
    pin:
      (getParameter(url, 'rtext')?.split('~').slice(1).at(-1) || undefined) ??
      readReversedPair('pt', 'whatshere[point]', 'poi[point]'),
    viewport: readReversedPair('ll'),
  };
}

/** `x` and `y` are the centre of the map. A dropped pin is "longitude,latitude" in `id`. */
function readMapyLink(url: URL): LinkContent {
  const pinId = getParameter(url, 'source') === 'coor' ? getParameter(url, 'id') : undefined;
  const [longitude, latitude] = pinId?.split(',') ?? [];
  return {
    pin: joinAxes(latitude, longitude),
    viewport: joinAxes(getParameter(url, 'y'), getParameter(url, 'x')),
  };
}

function readHereLink(url: URL): LinkContent {
  const [action, ...stops] = getPathSegments(url);
  const lastStop = action === 'l' || action === 'r' ? stops.at(-1) : undefined;
  return {
    pin: matchAxes(lastStop, COMMA_PAIR_PATTERN),
    viewport: matchAxes(getParameter(url, 'map'), COMMA_PAIR_PATTERN),
  };
}

function readPlusCodeLink(url: URL): LinkContent {
  return { pin: getPathSegments(url)[0] || undefined };
}

/** Wikipedia's coordinate links: "params=36_00_51_N_5_36_16_W_type:city". */
function readGeoHackLink(url: URL): LinkContent {
  return {
    pin: getParameter(url, 'params')
      ?.match(/^[\d._NS-]+[EW]/)?.[0]
      .replaceAll('_', ' '),
  };
}

/** The conventions that most sites copy. With a zoom level, named axes describe a viewport. */
function readUnknownLink(url: URL): LinkContent {
  const position = getAxisParameters(url);
  const query = getParameter(url, 'q', 'query', 'coordinate', 'destination', 'daddr');
  const hasZoom = getParameter(url, 'z', 'zoom') !== undefined;
  return {
    pin:
      joinAxes(getParameter(url, 'mlat'), getParameter(url, 'mlon')) ??
      matchAxes(query, COMMA_PAIR_PATTERN) ??
      (hasZoom ? undefined : position),
    viewport:
      position ??
      matchAxes(getParameter(url, 'll'), COMMA_PAIR_PATTERN) ??
      getAtSignPosition(url) ??
      getFragmentViewport(url),
  };
}

/** Each pattern matches the host name of a web link, or else the scheme with its colon. */
const READERS: [RegExp, LinkReader][] = [
  [/^geo:$/, readGeoUri],
  [/(?:^|\.)google(?:\.[a-z]{2,3}){1,2}$|^comgooglemaps:$/, readGoogleMapsLink],
  [/(?:^|\.)apple\.com$|^maps\.apple$|^maps:$/, readAppleMapsLink],
  [/(?:^|\.)(?:openstreetmap|osm)\.org$/, readOpenStreetMapLink],
  [/(?:^|\.)waze\.com$|^waze:$/, readWazeLink],
  [/(?:^|\.)bing\.com$/, readBingMapsLink],
  [/(?:^|\.)osmand\.net$/, readOsmAndLink],
  [/^(?:omaps\.app|comaps\.at|ge0\.me)$|^(?:om|cm|ge0|mapsme):$/, readOrganicMapsLink],
  [/^xjubier\.free\.fr$/, readJubierLink],
  [/(?:^|\.)timeanddate\.[a-z]+$/, readTimeAndDateLink],
  [/(?:^|\.)yandex(?:\.[a-z]{2,3}){1,2}$/, readYandexMapsLink],
  [/(?:^|\.)suncalc\.(?:org|net)$/, readSunCalcLink],
  [/(?:^|\.)mapy\.(?:com|cz)$/, readMapyLink],
  [/(?:^|\.)here\.com$/, readHereLink],
  [/^plus\.codes$/, readPlusCodeLink],
  [/^geohack\.toolforge\.org$/, readGeoHackLink],
];

export function readLinkContent(url: URL): LinkContent {
  const provider = url.protocol.startsWith('http') ? url.hostname : url.protocol;
  const readLink = READERS.find(([pattern]) => pattern.test(provider))?.[1] ?? readUnknownLink;
  return readLink(url);
}

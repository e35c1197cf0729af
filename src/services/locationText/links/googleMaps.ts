import {
  decodeComponent,
  DEGREES,
  getAtSignPosition,
  getParameter,
  getPathSegments,
  joinAxes,
  type LinkContent,
} from './linkParts';

// The `data` and `pb` values are protocol buffers written as "!" + field number + type + value.
const PLACE_PIN_PATTERN = new RegExp(`!3d${DEGREES}!4d${DEGREES}`, 'g');
const WAYPOINT_PATTERN = new RegExp(`!2m2!1d${DEGREES}!2d${DEGREES}`, 'g');
const EMBED_VIEWPORT_PATTERN = new RegExp(`!2d${DEGREES}!3d${DEGREES}`);
const WAYPOINT_START_PATTERN = /!1m\d+(?!.*!1m\d)/;

/** The segments after the names: the viewport, and options such as "data=". */
const OPTION_SEGMENT_PATTERN = /^(?:@|[a-z]+=)/;

/** Earlier pins are the context of the search that led to the place. */
function findLastPin(data: string): string | undefined {
  const match = [...data.matchAll(PLACE_PIN_PATTERN)].at(-1);
  return joinAxes(match?.[1], match?.[2]);
}

/** Only the last waypoint is read: it may have no position although an earlier one has. */
function findLastWaypoint(data: string): string | undefined {
  const lastWaypoint = data.slice(Math.max(0, data.search(WAYPOINT_START_PATTERN)));
  const match = [...lastWaypoint.matchAll(WAYPOINT_PATTERN)].at(-1);
  return joinAxes(match?.[2], match?.[1]) ?? findLastPin(lastWaypoint);
}

/** The path segments between `action` and the options. */
function getNameSegments(segments: string[], action: string): string[] {
  if (!segments.includes(action)) return [];
  const rest = segments.slice(segments.indexOf(action) + 1);
  const optionIndex = rest.findIndex((segment) => OPTION_SEGMENT_PATTERN.test(segment));
  return optionIndex < 0 ? rest : rest.slice(0, optionIndex);
}

function findDestination(url: URL, segments: string[], data: string): string | undefined {
  // The first stop is the origin, and a stop is empty while the user has yet to choose it.
  const lastStop = getNameSegments(segments, 'dir').slice(1).filter(Boolean).at(-1);
  if (!lastStop) return getParameter(url, 'destination', 'daddr')?.split(' to:').at(-1);
  const isPosition = /^'?-?[\d.]+, ?-?[\d.]+'?$/.test(lastStop);
  return isPosition ? lastStop.replaceAll("'", '') : (findLastWaypoint(data) ?? lastStop);
}

export function readGoogleMapsLink(url: URL): LinkContent {
  const segments = getPathSegments(url);
  const data = decodeComponent(url.pathname + url.search);
  const embedViewport = EMBED_VIEWPORT_PATTERN.exec(data);
  const query =
    getNameSegments(segments, 'place')[0] ||
    getNameSegments(segments, 'search')[0] ||
    getParameter(url, 'q', 'query');
  return {
    pin:
      findDestination(url, segments, data) ??
      (segments.includes('dir') ? undefined : findLastPin(data)) ??
      getParameter(url, 'viewpoint', 'cbll'),
    query: query?.startsWith('place_id:') ? undefined : query?.replace(/^loc: ?/, ''),
    viewport:
      getAtSignPosition(url) ??
      getParameter(url, 'll', 'center') ??
      joinAxes(embedViewport?.[2], embedViewport?.[1]),
  };
}

export function UnavailableMapView(): null {
  return null;
}

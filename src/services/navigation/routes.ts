import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ObserverLocation } from '@/db/observerLocation';

interface EclipseAtLocation {
  location: ObserverLocation;
  eclipseId: string;
}

/** An optional `eclipseId` is present only once the user has chosen an eclipse. */
export type RouteParams = {
  Home: undefined;
  /** With `returnsToMap`, a result becomes the map's pin instead of opening Place Detail. */
  Search: { eclipseId?: string; returnsToMap?: boolean };
  PlaceDetail: { location: ObserverLocation; eclipseId?: string };
  Map: { location?: ObserverLocation; eclipseId?: string };
  Eclipses: { eclipseId: string };
  Compare: { eclipseId: string };
  Compass: EclipseAtLocation;
  Forecast: EclipseAtLocation;
  Guide: EclipseAtLocation;
  Rehearsal: EclipseAtLocation;
  Checklist: { eclipseId: string };
  Settings: undefined;
  About: undefined;
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export type Route = {
  [Name in RouteName]: RouteParams[Name] extends undefined
    ? { name: Name }
    : { name: Name; params: RouteParams[Name] };
}[RouteName];

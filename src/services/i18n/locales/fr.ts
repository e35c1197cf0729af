import { about } from './fr/about';
import { alerts } from './fr/alerts';
import { checklist } from './fr/checklist';
import { common } from './fr/common';
import { compare } from './fr/compare';
import { compass } from './fr/compass';
import { destinations } from './fr/destinations';
import { detail } from './fr/detail';
import { eclipses } from './fr/eclipses';
import { forecast } from './fr/forecast';
import { guide } from './fr/guide';
import { home } from './fr/home';
import { locationText } from './fr/locationText';
import { map } from './fr/map';
import { places } from './fr/places';
import { position } from './fr/position';
import { safety } from './fr/safety';
import { search } from './fr/search';
import { settings } from './fr/settings';
import { sharing } from './fr/sharing';
import { sky } from './fr/sky';
import { summary } from './fr/summary';
import { widget } from './fr/widget';

export const fr = {
  about,
  alerts,
  checklist,
  common,
  compare,
  compass,
  destinations,
  detail,
  eclipses,
  forecast,
  guide,
  home,
  locationText,
  map,
  places,
  position,
  safety,
  search,
  settings,
  sharing,
  sky,
  summary,
  widget,
};

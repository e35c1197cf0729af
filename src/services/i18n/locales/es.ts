import { about } from './es/about';
import { alerts } from './es/alerts';
import { checklist } from './es/checklist';
import { common } from './es/common';
import { compare } from './es/compare';
import { compass } from './es/compass';
import { destinations } from './es/destinations';
import { detail } from './es/detail';
import { eclipses } from './es/eclipses';
import { forecast } from './es/forecast';
import { guide } from './es/guide';
import { home } from './es/home';
import { locationText } from './es/locationText';
import { map } from './es/map';
import { places } from './es/places';
import { position } from './es/position';
import { safety } from './es/safety';
import { search } from './es/search';
import { settings } from './es/settings';
import { sharing } from './es/sharing';
import { sky } from './es/sky';
import { summary } from './es/summary';
import { widget } from './es/widget';

export const es = {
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

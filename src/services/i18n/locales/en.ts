import { about } from './en/about';
import { alerts } from './en/alerts';
import { checklist } from './en/checklist';
import { common } from './en/common';
import { compare } from './en/compare';
import { compass } from './en/compass';
import { destinations } from './en/destinations';
import { detail } from './en/detail';
import { eclipses } from './en/eclipses';
import { forecast } from './en/forecast';
import { guide } from './en/guide';
import { home } from './en/home';
import { locationText } from './en/locationText';
import { map } from './en/map';
import { places } from './en/places';
import { position } from './en/position';
import { safety } from './en/safety';
import { search } from './en/search';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { sky } from './en/sky';
import { summary } from './en/summary';
import { widget } from './en/widget';

export const en = {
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

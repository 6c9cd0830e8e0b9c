import type { Translation } from '../en';
import { common } from './common';
import { editing } from './editing';
import { exporting } from './exporting';
import { importing } from './importing';
import { library } from './library';
import { map } from './map';
import { plan } from './plan';
import { route } from './route';
import { settings } from './settings';
import { stages } from './stages';
import { waypoint } from './waypoint';
import { weather } from './weather';

export const pt: Translation = {
  common,
  editing,
  exporting,
  importing,
  library,
  map,
  plan,
  route,
  settings,
  stages,
  waypoint,
  weather,
};

import { auth } from './auth';
import { background } from './background';
import { common } from './common';
import { driver } from './driver';
import { fields } from './fields';
import { incidents } from './incidents';
import { map } from './map';
import { operator } from './operator';
import { passenger } from './passenger';
import { places } from './places';
import { refusals } from './refusals';
import { reports } from './reports';
import { safety } from './safety';
import { settings } from './settings';
import { time } from './time';
import { trip } from './trip';

export const en = {
  auth,
  background,
  common,
  driver,
  fields,
  incidents,
  map,
  operator,
  passenger,
  places,
  refusals,
  reports,
  safety,
  settings,
  time,
  trip,
};

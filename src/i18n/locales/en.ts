import { activity } from './en/activity';
import { auth } from './en/auth';
import { common } from './en/common';
import { crash } from './en/crash';
import { csv } from './en/csv';
import { errors } from './en/errors';
import { event } from './en/event';
import { events } from './en/events';
import { gear } from './en/gear';
import { gearCheck } from './en/gearCheck';
import { imports } from './en/imports';
import { item } from './en/item';
import { labels } from './en/labels';
import { legal } from './en/legal';
import { loans } from './en/loans';
import { myGear } from './en/myGear';
import { paywall } from './en/paywall';
import { people } from './en/people';
import { person } from './en/person';
import { photos } from './en/photos';
import { report } from './en/report';
import { scanner } from './en/scanner';
import { settings } from './en/settings';
import { syncStatus } from './en/syncStatus';
import { time } from './en/time';

export const en = {
  activity,
  auth,
  common,
  crash,
  csv,
  errors,
  event,
  events,
  gear,
  gearCheck,
  imports,
  item,
  labels,
  legal,
  loans,
  myGear,
  paywall,
  people,
  person,
  photos,
  report,
  scanner,
  settings,
  syncStatus,
  time,
};

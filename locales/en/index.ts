import { account } from './account';
import { alerts } from './alerts';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { help } from './help';
import { history } from './history';
import { imports } from './imports';
import { map } from './map';
import { places } from './places';
import { plan } from './plan';
import { routes } from './routes';
import { team } from './team';
import { timesheets } from './timesheets';
import { ui } from './ui';
import { workday } from './workday';

export const en = {
  account,
  alerts,
  auth,
  common,
  errors,
  help,
  history,
  imports,
  map,
  places,
  plan,
  routes,
  team,
  timesheets,
  ui,
  workday,
};

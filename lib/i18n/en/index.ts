import { account } from './account';
import { area } from './area';
import { common } from './common';
import { evidence } from './evidence';
import { guide } from './guide';
import { home } from './home';
import { intro } from './intro';
import { library } from './library';
import { painting } from './painting';
import { paywall } from './paywall';
import { plan } from './plan';
import { read } from './read';
import { result } from './result';
import { runner } from './runner';
import { settings } from './settings';
import { shorts } from './shorts';
import { support } from './support';
import { sync } from './sync';
import { welcome } from './welcome';

/** One namespace for each feature. */
export const en = {
  account,
  area,
  common,
  evidence,
  guide,
  home,
  intro,
  library,
  painting,
  paywall,
  plan,
  read,
  result,
  runner,
  settings,
  shorts,
  support,
  sync,
  welcome,
};

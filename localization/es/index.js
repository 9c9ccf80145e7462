import account from './account.js'
import alerts from './alerts.js'
import common from './common.js'
import format from './format.js'
import glance from './glance.js'
import insights from './insights.js'
import journal from './journal.js'
import map from './map.js'
import onboarding from './onboarding.js'
import premium from './premium.js'
import search from './search.js'
import settings from './settings.js'
import shadows from './shadows.js'
import share from './share.js'
import sky from './sky.js'
import skyline from './skyline.js'
import spots from './spots.js'
import sun from './sun.js'
import sunPath from './sunPath.js'
import tabs from './tabs.js'
import today from './today.js'
import voice from './voice.js'
import week from './week.js'
import widgets from './widgets.js'

export default {
  account,
  alerts,
  common,
  format,
  glance,
  insights,
  journal,
  map,
  onboarding,
  premium,
  search,
  settings,
  shadows,
  share,
  sky,
  skyline,
  spots,
  sun,
  sunPath,
  tabs,
  today,
  voice,
  week,
  widgets,
}

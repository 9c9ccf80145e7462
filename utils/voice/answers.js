import { sentences } from './phrases.js'
import { howIsTheSky } from './skyAnswers.js'
import {
  howLongUntilGoldenHour,
  howLongUntilSunset,
  whenIsEvent,
  whenIsGoldenHour,
} from './sunAnswers.js'
import { solarDay } from '../sun/solarDay.js'
import { nextOuting } from '../sun/sunNow.js'
import { dateAt, zoneTag } from '../time/zones.js'

// The spoken form of the zone tag.
function withZone({ text, target }, { place, now, format, deviceZone }) {
  const { solarNoon } = solarDay(place, dateAt(now, place.timezone))
  const isAbroad = zoneTag(solarNoon, place.timezone, deviceZone)
  return { text: sentences(text, isAbroad && format.t('voice.localTime')), target }
}

/** What can be asked about a place. Each takes a site with `now`, `format` and `deviceZone`. */
export const ANSWERS = {
  sunset: (setting) => withZone(whenIsEvent('pm', setting), setting),
  sunrise: (setting) => withZone(whenIsEvent('am', setting), setting),
  goldenHour: (setting) => withZone(whenIsGoldenHour(setting), setting),
  untilSunset: (setting) => withZone(howLongUntilSunset(setting), setting),
  untilGoldenHour: (setting) => withZone(howLongUntilGoldenHour(setting), setting),
  skyTonight: (setting) => howIsTheSky('pm', setting),
  skyMorning: (setting) => howIsTheSky('am', setting),
}

/** What Today's speaker says: the answers about the next light, one after another. */
export function spokenReport(setting) {
  const outing = nextOuting(setting.place, setting.now)
  const text = sentences(
    whenIsEvent(outing?.side ?? 'pm', setting).text,
    whenIsGoldenHour(setting).text,
    outing && howIsTheSky(outing.side, setting).text
  )
  return withZone({ text }, setting).text
}

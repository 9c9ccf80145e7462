import { countdownsOf } from './countdowns.js'
import { glanceDay } from './day.js'
import { frameAt, WARMING_MS } from './frame.js'
import { GLANCE_VERSION } from './read.js'
import { rowsOver, toSeconds } from './rows.js'
import { placeName } from '../places/place.js'
import { FRESH_FOR_MS } from '../sky/forecast.js'
import { crossingsAround } from '../sun/crossings.js'
import { outingsAround } from '../sun/sunNow.js'
import { addDays, datesFrom } from '../time/dates.js'
import { clockDay, dateAt } from '../time/zones.js'
import { ANSWERS } from '../voice/answers.js'

// Today, and 30 whole days after it.
export const GLANCE_DAYS = 31

// The instants at which the frame, or the answer to each question, can change.
function changesOn(date, { place, forecast }) {
  const crossings = crossingsAround(place, date)
  const events = crossings.filter(({ phase }) => !phase).map(({ at }) => at)
  const phases = crossings.filter(({ phase }) => phase).map(({ at }) => at)
  const warmings = crossings
    .filter(({ kind, side }) => kind === 'golden' && side === 'pm')
    .map(({ at }) => at - WARMING_MS)
  const skies = outingsAround(place, date).map(({ until }) => until)
  if (forecast) skies.push(forecast.fetchedAt + FRESH_FOR_MS)

  return {
    frames: [...events, ...phases, ...skies, ...warmings],
    sunset: events,
    sunrise: events,
    untilSunset: events,
    goldenHour: phases,
    untilGoldenHour: phases,
    skyTonight: skies,
    skyMorning: skies,
  }
}

function answerRow(question, setting) {
  const { text, target } = ANSWERS[question](setting)
  return { target: toSeconds(target), text }
}

/**
 * A place's file, from a site with `now`, `format` and `deviceZone`. It awaits `pause` after each
 * day, which lets the app answer a tap in between.
 */
export async function buildPlaceFile(setting, pause) {
  const { place } = setting
  const today = dateAt(setting.now, place.timezone)
  const file = {
    version: GLANCE_VERSION,
    id: place.id,
    name: placeName(place),
    url: `rimlight://today?place=${encodeURIComponent(place.id)}`,
    frames: [],
    days: [],
    // Yesterday evening's golden hour can run on past midnight.
    countdowns: countdownsOf(setting, addDays(today, -1)),
    answers: Object.fromEntries(Object.keys(ANSWERS).map((question) => [question, []])),
  }

  for (const date of datesFrom(today, GLANCE_DAYS)) {
    const day = clockDay(date, place.timezone)
    const changes = changesOn(date, setting)

    file.frames.push(...rowsOver(day, changes.frames, (now) => frameAt({ ...setting, now })))
    file.days.push(glanceDay(setting, date))
    file.countdowns.push(...countdownsOf(setting, date))
    for (const [question, rows] of Object.entries(file.answers)) {
      rows.push(
        ...rowsOver(day, changes[question], (now) => answerRow(question, { ...setting, now }))
      )
    }
    await pause()
  }
  return file
}

/** Sums up everything that a place's file is made from. The same stamp means the same file. */
export function stampOf({ place, forecast, horizon, now, format, deviceZone }) {
  return [
    dateAt(now, place.timezone),
    [place.name, place.lat, place.lon, place.timezone],
    forecast && [
      forecast.lat,
      forecast.lon,
      forecast.fetchedAt,
      forecast.hasFailed,
      forecast.hours.length,
    ],
    horizon?.elevationM,
    [format.language, format.clock24, deviceZone],
  ].join(' ')
}

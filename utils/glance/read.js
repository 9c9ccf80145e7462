// The reference reader of the glance. The Swift and Kotlin cores follow it step for step, and the
// app draws its widget previews with it. `now` is in epoch seconds, like every time in the glance.

import { mix, shareOf } from '../numbers.js'
import { hoursAndMinutes } from '../text/format.js'
import { SECOND_MS } from '../time/units.js'

export const GLANCE_VERSION = 1
export const INDEX_FILE = 'index.json'

export function rowAt(rows, now) {
  return rows.find((row) => row.from <= now && now < row.until) ?? null
}

/** A file's contents, or null if it is missing, damaged or of another version. */
export function parseFile(text) {
  try {
    const contents = JSON.parse(text)
    return contents.version === GLANCE_VERSION ? contents : null
  } catch {
    return null
  }
}

/** Opens the index and one place's file. With no `placeId`, the place is the index's first. */
export async function openGlance(readFile, placeId) {
  const index = parseFile(await readFile(INDEX_FILE))
  const entry = index?.places.find(({ id }) => !placeId || id === placeId)
  const place = entry ? parseFile(await readFile(entry.file)) : null
  return { index, isListed: Boolean(entry), place }
}

/** What to show now: a `frame` and a `day` when the `state` is 'ready', or else a `notice`. */
export function viewAt({ index, isListed, place }, now, { needsPremium }) {
  const withNotice = (state) => ({ state, notice: index.notices[state] })

  if (!index) return { state: 'open' }
  if (needsPremium && now >= index.premiumUntil) return withNotice('locked')
  if (!isListed) return withNotice('noPlace')
  if (!place) return { state: 'open' }

  const frame = rowAt(place.frames, now)
  const day = rowAt(place.days, now)
  return frame && day ? { state: 'ready', frame, day } : withNotice('expired')
}

/** The sun on a day's arc: `x` from 0 to 1 across the day, and `y` from −1 to 1. */
export function sunOnArc(day, now) {
  const x = shareOf(now, day.from, day.until)
  const step = x * (day.sun.length - 1)
  const before = Math.floor(step)
  return { x, y: mix(day.sun[before], day.sun[before + 1], step - before) / 100 }
}

function spokenDuration(seconds, words) {
  const { hours, minutes } = hoursAndMinutes(seconds * SECOND_MS)
  const hoursText = hours === 1 ? words.hour : words.hours.replace('{n}', hours)
  const minutesText = minutes === 1 ? words.minute : words.minutes.replace('{n}', minutes)

  if (hours === 0) return minutesText
  if (minutes === 0) return hoursText
  return words.both.replace('{hours}', hoursText).replace('{minutes}', minutesText)
}

/** The answer to 'bestSpot' or to a question under `answers`. Null means "open the app". */
export function answerAt(glance, question, now) {
  const { index, place } = glance
  const view = viewAt(glance, now, { needsPremium: false })
  if (view.state !== 'ready') return view.notice?.detail ?? null

  const row = rowAt(question === 'bestSpot' ? index.bestSpot : place.answers[question], now)
  if (!row) return index.notices.expired.detail
  if (row.target === null) return row.text
  return row.text.replace('{left}', spokenDuration(row.target - now, index.durations))
}

/** The golden hour to count to now, or null if none is near. */
export function countdownAt({ place }, now) {
  return place && rowAt(place.countdowns, now)
}

// What the phone and the backend say to each other on /corrections. docs/alerts.md describes it.

import * as v from 'valibot'

import { MOST_FORECAST_DAYS } from '../sky/forecast.js'
import { HIDDEN_CAUSES } from '../sky/verdict.js'
import { SECOND_MS } from '../time/units.js'

// Each place may cost the backend a call to its weather source.
export const MOST_WATCHED_PLACES = 20
// A sunrise and a sunset for every day of a forecast.
export const MOST_MOMENTS_A_PLACE = 2 * MOST_FORECAST_DAYS
// The longest list that those two allow takes about 36 KB.
export const MOST_MESSAGE_BYTES = 64 * 1024
// Half of the minute after which proxies tend to close a quiet connection.
export const HEARTBEAT_MS = 30 * SECOND_MS

const within = (limit) => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit))
const listOf = (item, most) => v.pipe(v.array(item), v.maxLength(most))
const reading = v.nullable(v.number())
const position = { lat: within(90), lon: within(180) }

const Moment = v.object({
  time: v.number(),
  score: reading,
  hidden: v.nullable(v.picklist(HIDDEN_CAUSES)),
})

const Watch = v.object({
  type: v.literal('watch'),
  places: listOf(
    v.object({ ...position, moments: listOf(Moment, MOST_MOMENTS_A_PLACE) }),
    MOST_WATCHED_PLACES
  ),
})

const Correction = v.object({
  type: v.literal('correction'),
  ...position,
  fetchedAt: v.number(),
  hours: v.array(
    v.object({
      time: v.number(),
      lowCloud: reading,
      midCloud: reading,
      highCloud: reading,
      visibilityM: reading,
      humidity: reading,
    })
  ),
})

function read(schema, text) {
  const { success, output } = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text)
  return success ? output : null
}

/** The phone's list of what it watches, or null if the text is not one within the limits. */
export const readWatch = (text) => read(Watch, text)

/** The backend's correction, or null if the text is anything else. */
export const readCorrection = (text) => read(Correction, text)

/** As much of an hour's sky as an alert depends on. */
export function momentOf(time, sky) {
  return { time, score: sky?.score ?? null, hidden: sky?.hidden ?? null }
}

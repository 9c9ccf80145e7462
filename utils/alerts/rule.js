import { HERE_ID } from '../places/place.js'
import { twoDigits } from '../text/format.js'

/** What a rule can wait for, in the order of the day. `light` is the band that it begins, if any. */
export const PHASES = {
  blueAM: { side: 'am', light: 'blue' },
  goldenAM: { side: 'am', light: 'golden' },
  sunrise: { side: 'am', light: null },
  goldenPM: { side: 'pm', light: 'golden' },
  sunset: { side: 'pm', light: null },
  bluePM: { side: 'pm', light: 'blue' },
}

export const MOST_OFFSET_MIN = 120
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]

export const NEW_RULE = {
  phase: 'sunset',
  offsetMin: 30,
  // Counts from when the sun meets the skyline, not from the official time.
  fromVisible: false,
  // Null follows Here.
  placeId: null,
  weekdays: EVERY_DAY,
  minScore: null,
  isAlarm: false,
  // 'HH:MM' on the place's clock. Only an alarm has one.
  latestTime: null,
  enabled: true,
  // What the system was given for this rule. Those whose time has passed have fired.
  scheduledIds: [],
}

export const sideOf = (rule) => PHASES[rule.phase].side

/** Whether it waits for a sunrise or a sunset, the two moments that hills can move. */
export const isAtHorizon = (rule) => PHASES[rule.phase].light === null

export const placeIdOf = (rule) => rule.placeId ?? HERE_ID

export function withPlace(rule, placeId) {
  return { ...rule, placeId: placeId === HERE_ID ? null : placeId }
}

/** Drops what no longer applies. A morning's latest time would ring an evening alarm at breakfast. */
export function withPhase(rule, phase) {
  const changed = { ...rule, phase }
  return {
    ...changed,
    fromVisible: rule.fromVisible && isAtHorizon(changed),
    latestTime: sideOf(changed) === sideOf(rule) ? rule.latestTime : null,
  }
}

/** '07:30' as `{ hour, minute }`. */
export function clockOf(latestTime) {
  const [hour, minute] = latestTime.split(':').map(Number)
  return { hour, minute }
}

export function latestTimeOf({ hour, minute }) {
  return [hour, minute].map(twoDigits).join(':')
}

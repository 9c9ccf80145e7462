import { HERE_ID } from '../places/place.js'

function permissionObstacle(rules, { permission, alarmAccess }) {
  if (permission === 'denied') return 'notificationsOff'
  if (rules.length === 0) return null
  if (permission === 'undetermined') return 'notAsked'
  // Android needs exact alarms for plain notifications too.
  if (alarmAccess === 'inexact') return alarmAccess

  const canBeMended = ['undetermined', 'denied', 'noFullScreen'].includes(alarmAccess)
  return canBeMended && rules.some((rule) => rule.isAlarm) ? alarmAccess : null
}

function placeObstacle(rules, here) {
  if (!rules.some((rule) => rule.placeId === null)) return null
  if (!here) return 'noPlace'
  return here.awayZone ? 'away' : null
}

/** The names of what the user could put right for the rules that are on. */
export function obstaclesTo({ rules, sites }, status) {
  const enabled = rules.filter((rule) => rule.enabled)
  return [
    permissionObstacle(enabled, status),
    placeObstacle(enabled, sites[HERE_ID]),
    status.hasFailed && 'failed',
  ].filter(Boolean)
}

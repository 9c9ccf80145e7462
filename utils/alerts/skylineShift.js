import { isAtHorizon, sideOf } from './rule.js'
import { sunEvent } from '../sun/sunEvent.js'
import { visibleEvent } from '../sun/visibleEvent.js'
import { visibleText } from '../text/sunText.js'
import { roundToMinute } from '../time/units.js'

/** How far the skyline moves a rule's sunrise or sunset on a date, or null if it does not. */
export function skylineShiftText(rule, site, date, format) {
  if (!isAtHorizon(rule)) return null

  const { timezone } = site.place
  const official = sunEvent(site, date, sideOf(rule))
  const visible = visibleEvent(site, date, sideOf(rule))
  if (visible.state === 'open') return null
  if (!visible.at || !official.at) return visibleText(visible, { timezone, date }, format)

  const shiftMs = roundToMinute(visible.at) - roundToMinute(official.at)
  return format.t(`alerts.shift.${visible.state}.${rule.phase}`, {
    shift: format.duration(Math.abs(shiftMs)),
  })
}

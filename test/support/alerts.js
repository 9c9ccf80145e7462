import { useRules } from '../../stores/rules'
import { wallClock } from '../../utils/time/zones'
import { ENGLISH } from '../fixtures/formats'
import { ruleWith } from '../fixtures/rules'

export function storeRules(...ruleChanges) {
  useRules.setState({
    rules: ruleChanges.map((changes, index) => ruleWith({ id: `r${index}`, ...changes })),
  })
}

/** What a fake notifications or alarms service has yet to fire, less the notices about the schedule. */
export function pendingAlerts(system) {
  return system.pending().filter(({ url }) => url.startsWith('rimlight://today'))
}

/** When those fire, each as '2027-03-20 17:43'. */
export function pendingTimes(system, timezone = 'Europe/London') {
  const clocks = pendingAlerts(system).map(({ at }) => wallClock(at, timezone))
  return clocks.map((clock) => `${clock.date} ${ENGLISH.clock(clock)}`)
}

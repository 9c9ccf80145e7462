import { fakePush } from '../../dev/standIns/push'
import { useRules } from '../../stores/rules'
import { wallClock } from '../../utils/time/zones'
import { fakeAlarms } from '../fakes/alarms'
import { fakeApi } from '../fakes/api'
import { fakeBilling } from '../fakes/billing'
import { fakeGlance } from '../fakes/glance'
import { fakeNotifications } from '../fakes/notifications'
import { fakeDevice } from '../fakes/phone'
import { ENGLISH } from '../fixtures/formats'
import { ruleWith } from '../fixtures/rules'

/** The fakes that the background task uses. Unlike the full set, they load without React Native. */
export function backgroundServices(overrides) {
  return {
    alarms: fakeAlarms(),
    api: fakeApi(),
    billing: fakeBilling(),
    device: fakeDevice(),
    glance: fakeGlance(),
    notifications: fakeNotifications(),
    push: fakePush(),
    turns: { giveWay: async () => {} },
    ...overrides,
  }
}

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

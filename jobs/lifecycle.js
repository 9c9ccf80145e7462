import { loadStores } from '../stores'
import { scheduleAlerts, watchAlerts } from './alerts'
import { refreshEntitlement, watchEntitlement } from './entitlement'
import { publishGlance, watchGlance } from './glance'
import { tendJournal, watchJournal } from './journal'
import { locateHere, refreshAllPlaces, watchPlaces } from './places'
import reportFailure from './reportFailure'
import { syncJournal, watchSync } from './sync'
import { setDevice } from '../stores/device'

const WATCHERS = [watchPlaces, watchEntitlement, watchAlerts, watchGlance, watchJournal, watchSync]

// What the system shows while the app is closed.
const PUBLISHERS = [scheduleAlerts, publishGlance]

// One job's failure must not keep the others from running.
async function runTogether(jobs, services) {
  await Promise.all(jobs.map((job) => job(services).catch(reportFailure)))
}

/** Comes before any other job: with the stores unread, an empty rule list would cancel every alert. */
export async function prepare(services) {
  setDevice(services.device.read())
  await loadStores()
}

/** Starts the jobs that answer changes in the stores, and returns a function that stops them. */
export function startWatching(services) {
  const stops = WATCHERS.map((watch) => watch(services))
  return () => stops.forEach((stop) => stop())
}

/** For launch and resume. The watchers pass on whatever this changes. */
export async function refreshInForeground(services) {
  await prepare(services)
  await runTogether(
    [locateHere, refreshAllPlaces, refreshEntitlement, ...PUBLISHERS, tendJournal, syncJournal],
    services
  )
}

/** For the system's periodic task, which has no screen, no watchers and no location. */
export async function refreshInBackground(services) {
  await prepare(services)
  // The system may end the task at any time, so publishing does not wait for a slow network.
  await runTogether([...PUBLISHERS, refreshAllPlaces, refreshEntitlement], services)
  await runTogether([...PUBLISHERS, syncJournal], services)
}

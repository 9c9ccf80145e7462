import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { reloadStores } from './stores'
import App from '../../App'
import { setEntitlement } from '../../stores/entitlement'
import { usePlaces } from '../../stores/places'
import { changeSettings } from '../../stores/settings'
import { fakeServices } from '../fakes'
import { asHere } from '../fixtures/places'

export const MARCH_AFTERNOON = '2027-03-20T16:47:00Z'

// React would stall in the next test if work that it queued on these were dropped with the clock.
const REACT_QUEUES = ['nextTick', 'queueMicrotask', 'setImmediate']

const appStateListeners = new Set()
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener)
  return { remove: () => appStateListeners.delete(listener) }
}

/** Lets the clock run, and whatever is waiting on it finish. */
export function passTime(durationMs = 0) {
  return act(async () => {
    await jest.advanceTimersByTimeAsync(durationMs)
    await new Promise(setImmediate)
  })
}

async function launch(services) {
  AppState.currentState = 'active'
  render(<App services={services} />)
  // The first turn loads the stores, and the second runs the jobs that the screens start.
  await passTime()
  await passTime()
}

/**
 * Starts the real app at a fixed time, past onboarding unless `isNew`, and returns its services.
 * Any other option replaces the fake service of that name.
 */
export async function openApp({
  at = MARCH_AFTERNOON,
  here,
  spots,
  isPremium,
  isNew,
  ...overrides
} = {}) {
  jest.useFakeTimers({ now: new Date(at), doNotFake: REACT_QUEUES })
  changeSettings({ isOnboarded: !isNew })
  if (here) usePlaces.setState({ here: asHere(here) })
  if (spots) usePlaces.setState({ spots })

  const services = fakeServices(overrides)
  if (isPremium) {
    const entitlement = { premium: true, productId: 'premium.lifetime', expiresAt: null }
    services.billing.owned = entitlement
    setEntitlement(entitlement)
  }
  await launch(services)
  return services
}

/** Quits the app and starts it again from what it saved. */
export async function reopenApp(services, { at = Date.now() } = {}) {
  screen.unmount()
  jest.setSystemTime(new Date(at))
  await reloadStores()
  await launch(services)
}

async function changeAppState(state) {
  AppState.currentState = state
  act(() => appStateListeners.forEach((listener) => listener(state)))
  await passTime()
}

export const leaveApp = () => changeAppState('background')
export const resumeApp = () => changeAppState('active')

/** Presses the control that a screen reader would announce by this name. */
export async function tap(name, role = /button|radio|checkbox|tab|link/) {
  fireEvent.press(await screen.findByRole(role, { name }))
  await passTime()
}

/** Gives a view the size that Jest never lays out. */
export function layOut(element, { width = 360, height = 640 } = {}) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } })
}

import { fakePermission } from './permission'
import { poseToward } from '../fixtures/poses'

// A second of holding still, which the screen's smoothing needs to catch up.
const READINGS_TO_SETTLE = 60

/** Holds a `reading`, and gives it to whoever starts to watch. */
function fakeSensor(reading) {
  const handlers = new Set()
  return {
    handlers,
    watch(handler) {
      handlers.add(handler)
      if (reading) handler(reading)
      return () => handlers.delete(handler)
    },
    emit(next) {
      reading = next
      handlers.forEach((handler) => handler(reading))
    },
  }
}

/** `pointAt` takes a magnetic bearing. A null `compass` says nothing, as when location is denied. */
export function fakeMotion({
  answer = 'granted',
  hasSensors = true,
  compass = { declinationDeg: 0, isAccurate: true },
} = {}) {
  const poses = fakeSensor(null)
  const headings = fakeSensor(compass)

  return {
    ...fakePermission(answer),
    isAvailable: async () => hasSensors,
    watchPose: poses.watch,
    watchCompass: headings.watch,
    pointAt(aim) {
      for (let reading = 0; reading < READINGS_TO_SETTLE; reading++) poses.emit(poseToward(aim))
    },
    readCompass: headings.emit,
    isWatched: () => poses.handlers.size + headings.handlers.size > 0,
  }
}

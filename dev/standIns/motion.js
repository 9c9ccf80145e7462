import { create } from 'zustand'

import { fakeMotion } from '../../test/fakes/motion'
import { clamp } from '../../utils/numbers'

const DEGREES_PER_SCROLLED_PX = 0.05
const KEY_TURNS_DEG = {
  ArrowLeft: [-5, 0],
  ArrowRight: [5, 0],
  ArrowUp: [0, 5],
  ArrowDown: [0, -5],
}

/** Where the pretend phone points. */
export const useAim = create(() => ({ azimuth: 260, elevation: 10 }))

function turn(across, up) {
  useAim.setState(({ azimuth, elevation }) => ({
    azimuth: (azimuth + across + 360) % 360,
    elevation: clamp(elevation + up, -25, 85),
  }))
}

function onKey({ key }) {
  if (key in KEY_TURNS_DEG) turn(...KEY_TURNS_DEG[key])
}

function onWheel({ deltaX, deltaY }) {
  turn(deltaX * DEGREES_PER_SCROLLED_PX, -deltaY * DEGREES_PER_SCROLLED_PX)
}

const phone = fakeMotion()
phone.pointAt(useAim.getState())
useAim.subscribe(phone.pointAt)

/** Scrolling or the arrow keys look around. */
export const motion = {
  ...phone,
  watchPose(handler) {
    const listening = new AbortController()
    window.addEventListener('keydown', onKey, { signal: listening.signal })
    window.addEventListener('wheel', onWheel, { signal: listening.signal })
    const stop = phone.watchPose(handler)
    return () => {
      listening.abort()
      stop()
    }
  },
}

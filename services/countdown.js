import { requireNativeModule } from 'expo'

const native = requireNativeModule('RimlightGlance')

/** The countdown to golden hour on the lock screen. It takes its times from the glance. */
export const countdown = {
  /** 'started', 'refused' if the system's settings forbid it, or 'none' with no golden hour near. */
  start: (placeId) => native.startCountdown(placeId),

  stop: () => native.stopCountdown(),

  /** The id of the place whose countdown is showing, or null. */
  runningFor: () => native.countdownPlaceId(),
}

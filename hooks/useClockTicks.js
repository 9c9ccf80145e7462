import { useLayoutEffect } from 'react'

import useIsForeground from './useIsForeground'
import { tick } from '../stores/clock'
import { MINUTE_MS } from '../utils/time/units'

/** Moves the app's clock on the minute, with the phone's, and rests in the background. */
export default function useClockTicks() {
  const isForeground = useIsForeground()

  useLayoutEffect(() => {
    if (!isForeground) return undefined

    let timer
    function tickAndWait() {
      tick()
      timer = setTimeout(tickAndWait, MINUTE_MS - (Date.now() % MINUTE_MS))
    }
    tickAndWait()
    return () => clearTimeout(timer)
  }, [isForeground])
}

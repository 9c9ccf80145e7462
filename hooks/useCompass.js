import { useEffect, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'

import useServices from './useServices'

// Android's compass starts at its lowest accuracy, and any compass wavers for a moment.
const SETTLE_MS = 2500

function stateOf({ declinationDeg, isAccurate }) {
  if (!isAccurate) return 'uncalibrated'
  return declinationDeg === null ? 'magnetic' : 'ok'
}

/**
 * The `declination` as a shared value, and the compass's `state` once it has settled: 'ok',
 * 'uncalibrated', or 'magnetic' while true north is unknown. The compass needs location, so it
 * starts over when `isLocationDenied` changes.
 */
export default function useCompass({ isLocationDenied }) {
  const { motion } = useServices()
  const declination = useSharedValue(0)
  const [state, setState] = useState('ok')

  useEffect(() => {
    if (isLocationDenied) return

    let latest, settling
    function settleOn(next) {
      if (next === latest) return
      latest = next
      clearTimeout(settling)
      settling = setTimeout(() => setState(next), SETTLE_MS)
    }

    settleOn('magnetic')
    const stop = motion.watchCompass((reading) => {
      declination.set(reading.declinationDeg ?? 0)
      settleOn(stateOf(reading))
    })
    return () => {
      stop()
      clearTimeout(settling)
    }
  }, [declination, isLocationDenied, motion])

  return { declination, state: isLocationDenied ? 'magnetic' : state }
}

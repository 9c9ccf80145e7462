import { useIsFocused } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'

import useAndroidBack from './useAndroidBack'
import { bearingTo } from '../utils/map/bearings'
import { distanceM } from '../utils/places/geometry'
import { findAlignments } from '../utils/sun/alignment'

// Any closer, and a landmark has no bearing to speak of.
const ON_LANDMARK_M = 2
// A pin that moves less than this is trying another viewpoint for the same landmark.
const SAME_OUTING_M = 50000

function isStale({ landmark, pickedFrom }, place) {
  return distanceM(place, landmark) < ON_LANDMARK_M || distanceM(place, pickedFrom) > SAME_OUTING_M
}

/**
 * After `aimAt(landmark)`, `found` is `{ landmark, bearing, alignments }`. It is null again after
 * `close` or Android's back button.
 */
export default function useFinder(site, today) {
  const [aim, setAim] = useState(null)
  const [hasBeenUsed, setHasBeenUsed] = useState(false)

  if (aim && isStale(aim, site.place)) setAim(null)

  const found = useMemo(() => {
    if (!aim) return null
    const bearing = bearingTo(site.place, aim.landmark)
    return { landmark: aim.landmark, bearing, alignments: findAlignments(site, bearing, today) }
  }, [aim, site, today])

  // Android asks its newest listener first, so a new one at each render would get ahead of a sheet's.
  const close = useCallback(() => setAim(null), [])
  useAndroidBack(useIsFocused() && aim ? close : null)

  function aimAt(landmark) {
    setAim({ landmark, pickedFrom: site.place })
    setHasBeenUsed(true)
  }

  return { found, hasBeenUsed, aimAt, close }
}

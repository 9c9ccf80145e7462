import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { BackHandler, Platform } from 'react-native'

import { canAimAt } from '../utils/map/bearings'

/**
 * The landmark that was tapped on the Map. It stays while the pin moves around it, so that one can
 * try where to stand, and Android's back button drops it.
 */
export default function useLandmark(place) {
  const [landmark, setLandmark] = useState(null)
  const [isNewToLandmarks, setIsNewToLandmarks] = useState(true)

  if (landmark && !canAimAt(place, landmark)) setLandmark(null)

  useFocusEffect(
    useCallback(() => {
      if (!landmark || Platform.OS !== 'android') return undefined

      return BackHandler.addEventListener('hardwareBackPress', () => {
        setLandmark(null)
        return true
      }).remove
    }, [landmark])
  )

  function pickLandmark(picked) {
    setLandmark(picked)
    setIsNewToLandmarks(false)
  }

  return { landmark, isNewToLandmarks, pickLandmark, dropLandmark: () => setLandmark(null) }
}

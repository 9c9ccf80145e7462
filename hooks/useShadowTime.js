import { useIsFocused } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'

import { useClock } from '../stores/clock'
import {
  instantOfStep,
  nextPlayedStep,
  openingInstant,
  sameClockOn,
  stepAt,
} from '../utils/map/sliders'
import { timeline } from '../utils/sun/timeline'

// An hour goes by in about a second.
const PLAYED_STEP_MS = 80

/** The Shadow Map's moment `at`, as a `step` of the clock `day`. It keeps its time on another date. */
export default function useShadowTime(place, date) {
  const isFocused = useIsFocused()
  const [openedAt] = useState(useClock.getState().now)
  const [picked, setPicked] = useState(null)
  const [isPlaying, setIsPlaying] = useState(false)

  const day = useMemo(() => timeline(place, date), [place, date])
  const wanted = picked ?? openingInstant(place, date, openedAt)
  const step = stepAt(day, sameClockOn(date, wanted, place.timezone))

  useEffect(() => {
    if (!isPlaying || !isFocused) return undefined

    const next = instantOfStep(day, nextPlayedStep(day, step))
    const timer = setTimeout(() => setPicked(next), PLAYED_STEP_MS)
    return () => clearTimeout(timer)
  }, [isPlaying, isFocused, day, step])

  function pickStep(next) {
    setIsPlaying(false)
    setPicked(instantOfStep(day, next))
  }

  return {
    day,
    step,
    at: instantOfStep(day, step),
    isPlaying,
    pickStep,
    togglePlaying: () => setIsPlaying(!isPlaying),
  }
}

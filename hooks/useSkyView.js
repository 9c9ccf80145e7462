import { useEffect, useMemo, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import useServices from './useServices'
import { steadiedPose } from '../utils/ar/pose'
import { lensFor, turnForDrag, viewOf } from '../utils/ar/projection'

/**
 * What the camera sees, as a shared `view` that is null until the sensors speak. Readings go
 * straight to the UI thread, and render nothing. The `drag` gesture corrects the bearing by hand.
 */
export default function useSkyView(declination) {
  const { motion } = useServices()
  const { width, height } = useSafeAreaFrame()
  const lens = useMemo(() => lensFor({ width, height }), [width, height])
  const pose = useSharedValue(null)
  const correction = useSharedValue(0)
  const [correctionDeg, setCorrectionDeg] = useState(0)

  useEffect(() => {
    let shown = null
    return motion.watchPose((measured) => {
      shown = steadiedPose(shown, measured)
      pose.set(shown)
    })
  }, [motion, pose])

  const view = useDerivedValue(
    () => pose.get() && viewOf(pose.get(), lens, declination.get() + correction.get())
  )

  const drag = Gesture.Pan()
    .withTestId('sky-drag')
    .onChange((change) => {
      if (view.get()) correction.set(correction.get() + turnForDrag(view.get(), change))
    })
    .onEnd(() => scheduleOnRN(setCorrectionDeg, correction.get()))

  function correctTo(degrees) {
    correction.set(degrees)
    setCorrectionDeg(degrees)
  }

  return { view, drag, correctionDeg, correctTo }
}

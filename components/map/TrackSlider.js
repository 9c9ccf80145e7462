import Slider from '@react-native-community/slider'
import { Platform, View } from 'react-native'

import { clamp } from '../../utils/numbers'
import { colors, spacing } from '../theme'

const THUMB_PX = 22
// How far in from each end the middle of the system's thumb stops.
const THUMB_INSET_PX = Platform.select({ android: 16, default: THUMB_PX / 2 })

/**
 * Picks a whole `step` from 0 to `lastStep`, over a `track` and `marks` of the caller's drawing.
 * A screen reader hears `valueText`, and moves by `stride` steps.
 */
export default function TrackSlider({
  label,
  valueText,
  step,
  lastStep,
  stride,
  onChange,
  track,
  marks,
}) {
  function adjust({ nativeEvent: { actionName } }) {
    onChange(clamp(actionName === 'increment' ? step + stride : step - stride, 0, lastStep))
  }

  return (
    <View
      accessible
      accessibilityRole='adjustable'
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={adjust}
    >
      <View style={{ paddingHorizontal: THUMB_INSET_PX }} aria-hidden>
        <View className='-mb-2 h-11 justify-center'>{track}</View>
        {marks}
      </View>
      <View className='absolute inset-x-0 top-0' aria-hidden>
        <Slider
          testID='slider'
          style={{ height: spacing.touch }}
          value={step}
          maximumValue={lastStep}
          step={1}
          tapToSeek
          onValueChange={onChange}
          thumbSize={THUMB_PX}
          thumbTintColor={colors.ink}
          minimumTrackTintColor='transparent'
          maximumTrackTintColor='transparent'
        />
      </View>
    </View>
  )
}

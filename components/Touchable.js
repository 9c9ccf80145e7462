import * as Haptics from 'expo-haptics'
import { useState } from 'react'
import { Pressable } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

const DIMMED = { opacity: 0.7 }
const DIPPED = { opacity: 0.8, transform: [{ scale: 0.98 }] }
const DISABLED = { opacity: 0.45 }

/** Whatever can be tapped: it dips under the finger and gives a light tick. */
export default function Touchable({ onPress, disabled = false, role = 'button', style, ...props }) {
  const [isPressed, setIsPressed] = useState(false)
  const pressedStyle = useReducedMotion() ? DIMMED : DIPPED

  function press() {
    Haptics.selectionAsync()
    onPress()
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && pressedStyle, disabled && DISABLED]}
      {...props}
    />
  )
}

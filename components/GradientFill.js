import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'

/** Fills its parent, behind the children that follow it. */
export default function GradientFill(props) {
  return <LinearGradient style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]} {...props} />
}

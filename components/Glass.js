import { BlurView } from 'expo-blur'
import { StyleSheet, View } from 'react-native'

/** A translucent panel for controls over a map or the camera. */
export default function Glass({ className = '', children, ...props }) {
  return (
    <View
      className={`overflow-hidden rounded-panel border border-line bg-smoke ${className}`}
      {...props}
    >
      <BlurView intensity={24} tint='dark' style={StyleSheet.absoluteFill} />
      {children}
    </View>
  )
}

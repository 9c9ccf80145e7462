import { View } from 'react-native'

/** A grey block that holds the place of something still loading. `className` sizes it. */
export default function Skeleton({ className }) {
  return <View className={`rounded-full bg-raised ${className}`} aria-hidden />
}

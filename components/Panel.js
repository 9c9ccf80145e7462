import { View } from 'react-native'

import Touchable from './Touchable'

/** The rounded surface that content sits on. With `onPress`, all of it can be tapped. */
export default function Panel({ className = '', ...props }) {
  const Surface = props.onPress ? Touchable : View

  return (
    <Surface
      className={`overflow-hidden rounded-panel border border-line bg-panel ${className}`}
      {...props}
    />
  )
}

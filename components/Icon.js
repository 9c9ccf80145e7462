import Ionicons from '@expo/vector-icons/Ionicons'

import { colors } from './theme'

/** An icon is decoration: the control around it carries the label. */
export default function Icon({ name, size = 20, color = colors.ink }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />
}

import Icon from './Icon'
import { colors } from './theme'
import Touchable from './Touchable'

/** `surface` is `colors.frost` over the sky, and `colors.smoke` over a map, camera or photo. */
export default function RoundButton({ icon, label, surface = colors.raised, color, ...props }) {
  return (
    <Touchable
      className='h-11 w-11 items-center justify-center rounded-full'
      style={{ backgroundColor: surface }}
      aria-label={label}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  )
}

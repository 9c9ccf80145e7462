import useAsOf from '../../hooks/useAsOf'
import Text from '../Text'
import { colors } from '../theme'

/** "as of 14:05", once a site's forecast is old. */
export default function AsOf({ site }) {
  const asOf = useAsOf(site)
  if (!asOf) return null

  return (
    <Text variant='tag' color={colors.action}>
      {asOf}
    </Text>
  )
}

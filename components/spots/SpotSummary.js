import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import useIsNarrow from '../../hooks/useIsNarrow'
import { placeName } from '../../utils/places/place'
import { spotDetail } from '../../utils/places/placeText'
import AsOf from '../sky/AsOf'
import ScoreRing from '../sky/ScoreRing'
import Text from '../Text'
import { colors } from '../theme'

/** The start of a Spot's row: its score, and its name under an optional `mark`. */
export default function SpotSummary({ site, sky, awayM, mark }) {
  const format = useFormat()
  const isNarrow = useIsNarrow()

  return (
    <>
      <ScoreRing sky={sky} size={isNarrow ? 42 : 50} />
      <View className='flex-1'>
        {mark}
        <Text variant={isNarrow ? 'strong' : 'heading'} numberOfLines={2}>
          {placeName(site.place)}
        </Text>
        <Text variant='caption' color={colors.muted} numberOfLines={2}>
          {spotDetail(site.place, awayM, format)}
        </Text>
        {sky && <AsOf site={site} />}
      </View>
    </>
  )
}

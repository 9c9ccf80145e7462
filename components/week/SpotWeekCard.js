import { View } from 'react-native'

import bestLook from './bestLook'
import ChanceRing from './ChanceRing'
import useFormat from '../../hooks/useFormat'
import useOpenToday from '../../hooks/useOpenToday'
import { placeName } from '../../utils/places/place'
import { spokenChance } from '../../utils/week/weekText'
import Panel from '../Panel'
import AsOf from '../sky/AsOf'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'

/** One Spot's seven mornings or evenings side by side. Each opens that Spot and day on Today. */
export default function SpotWeekCard({ site, chances, best }) {
  const format = useFormat()
  const openToday = useOpenToday()
  const name = placeName(site.place)
  const spoken = (chance) =>
    `${name}, ${format.date(chance.date)}. ${spokenChance(chance, chance === best, format)}`

  return (
    <Panel className='gap-1 px-1 pb-1.5 pt-3'>
      <View className='flex-row items-center gap-2 px-2.5'>
        <Text variant='strong' role='heading' numberOfLines={1} className='flex-1'>
          {name}
        </Text>
        <AsOf site={site} />
      </View>
      <View className='flex-row'>
        {chances.map((chance) => (
          <Touchable
            key={chance.date}
            className='flex-1 items-center gap-1 rounded-control border py-1.5'
            style={bestLook(chance.sky, chance === best)}
            aria-label={spoken(chance)}
            onPress={() => openToday(chance)}
          >
            <Text variant='label' color={colors.muted} numberOfLines={1} adjustsFontSizeToFit>
              {format.date(chance.date, 'shortWeekday')}
            </Text>
            <ChanceRing chance={chance} size={35} />
          </Touchable>
        ))}
      </View>
    </Panel>
  )
}

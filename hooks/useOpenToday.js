import { useNavigation } from '@react-navigation/native'

import { showPlace } from '../stores/places'
import { pickDate, pickSide } from '../stores/plan'

/** Gives a function that opens Today for `{ place, date, side }`, by default the active place, now. */
export default function useOpenToday() {
  const navigation = useNavigation()

  return function openToday({ place, date, side } = {}) {
    if (place) showPlace(place)
    pickDate(date)
    pickSide(side)
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })
  }
}

import { useNavigation } from '@react-navigation/native'

import { showPlace } from '../stores/places'

/** Gives a function that opens Today for `{ place, date }`, by default the active place and now. */
export default function useOpenToday() {
  const navigation = useNavigation()

  return function openToday({ place, date } = {}) {
    if (place) showPlace(place)
    navigation.navigate('Tabs', { screen: 'Today', params: { date } }, { pop: true })
  }
}

import { useState } from 'react'

import useServices from './useServices'
import { colors } from '../components/theme'
import { refreshPlaces } from '../jobs/places'

/** The props of a RefreshControl that renews these places' forecasts. */
export default function useRefresh(places) {
  const services = useServices()
  const [refreshing, setRefreshing] = useState(false)

  async function onRefresh() {
    setRefreshing(true)
    await refreshPlaces(services, places)
    setRefreshing(false)
  }

  return { refreshing, onRefresh, tintColor: colors.ink }
}

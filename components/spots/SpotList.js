import { FlatList, RefreshControl, View } from 'react-native'

import EditableSpot from './EditableSpot'
import SearchLink from './SearchLink'
import SpotCard from './SpotCard'
import SpotOrder from './SpotOrder'
import SpotsAllowance from './SpotsAllowance'
import useDeleteSpot from '../../hooks/useDeleteSpot'
import usePageProps from '../../hooks/usePageProps'
import usePreferences from '../../hooks/usePreferences'
import useRefresh from '../../hooks/useRefresh'
import useSpotSites from '../../hooks/useSpotSites'
import { useClock } from '../../stores/clock'
import { usePlaces } from '../../stores/places'
import { useSettings } from '../../stores/settings'
import { spotList, spotOrders } from '../../utils/places/spotList'
import MissingScores from '../sky/MissingScores'

export default function SpotList({ isEditing, onEdit, onSearch }) {
  const pageProps = usePageProps()
  const sites = useSpotSites()
  const refresh = useRefresh(sites.map(({ place }) => place))
  const deleteSpot = useDeleteSpot()
  const { language } = usePreferences()
  const { now } = useClock()
  const here = usePlaces((places) => places.here)
  const chosenOrder = useSettings((settings) => settings.spotOrder)

  const orders = spotOrders(here)
  const order = orders.includes(chosenOrder) ? chosenOrder : orders[0]
  const { rows, best } = spotList(sites, { here, now, order, language })
  const Row = isEditing ? EditableSpot : SpotCard

  return (
    <FlatList
      {...pageProps}
      data={rows}
      keyExtractor={(row) => row.site.place.id}
      windowSize={5}
      refreshControl={<RefreshControl {...refresh} />}
      ListHeaderComponent={
        <View className='gap-2.5'>
          <SearchLink onPress={onSearch} />
          {rows.length > 1 && <SpotOrder order={order} orders={orders} />}
          <MissingScores sites={sites} />
        </View>
      }
      renderItem={({ item: row }) => (
        <Row
          row={row}
          isBest={row === best}
          onEdit={() => onEdit(row.site.place)}
          onDelete={() => deleteSpot(row.site.place)}
        />
      )}
      ListFooterComponent={<SpotsAllowance count={rows.length} />}
    />
  )
}

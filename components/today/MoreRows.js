import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { HERE_ID } from '../../utils/places/place'
import ListRow from '../ListRow'
import RowGroup from '../RowGroup'
import CountdownRow from '../widgets/CountdownRow'

/** The ways to take the day out of the app. */
export default function MoreRows({ place, date }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <RowGroup title={t('today.takeAlong')}>
      {(place.isSpot || place.id === HERE_ID) && <CountdownRow placeId={place.id} />}
      <ListRow
        icon='grid'
        label={t('widgets.title')}
        onPress={() => navigation.navigate('Widgets')}
      />
      <ListRow
        icon='share-outline'
        label={t('today.share')}
        onPress={() => navigation.navigate('ShareCard', { date })}
      />
    </RowGroup>
  )
}

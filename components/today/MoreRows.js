import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ListRow from '../ListRow'
import RowGroup from '../RowGroup'

/** The ways to take the day out of the app. */
export default function MoreRows({ date }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <RowGroup title={t('today.takeAlong')}>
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

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import SpotSummary from './SpotSummary'
import { placeName } from '../../utils/places/place'
import Panel from '../Panel'
import RoundButton from '../RoundButton'
import { colors } from '../theme'

/** A row of the Spots list while the list is being edited. */
export default function EditableSpot({ row: { site, sunset, awayM }, onEdit, onDelete }) {
  const { t } = useTranslation()
  const name = placeName(site.place)

  return (
    <Panel className='min-h-[88px] flex-row items-center gap-3 p-3.5'>
      <SpotSummary site={site} sky={sunset.sky} awayM={awayM} />
      <View className='flex-row gap-1.5'>
        <RoundButton
          icon='create-outline'
          label={t('spots.editNamed', { name })}
          onPress={onEdit}
        />
        <RoundButton
          icon='trash'
          label={t('spots.deleteNamed', { name })}
          color={colors.danger}
          onPress={onDelete}
        />
      </View>
    </Panel>
  )
}

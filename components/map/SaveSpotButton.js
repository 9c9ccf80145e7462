import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useSaveSpot from '../../hooks/useSaveSpot'
import Icon from '../Icon'
import RoundButton from '../RoundButton'
import { colors } from '../theme'

export default function SaveSpotButton({ place }) {
  const { t } = useTranslation()
  const { isSaved, save } = useSaveSpot(place)

  if (isSaved) {
    return (
      <View
        className='h-11 w-11 items-center justify-center rounded-full bg-smoke'
        accessible
        role='img'
        aria-label={t('map.isSpot')}
      >
        <Icon name='star' color={colors.action} />
      </View>
    )
  }
  return (
    <RoundButton
      icon='star-outline'
      label={t('map.saveSpot')}
      surface={colors.smoke}
      onPress={save}
    />
  )
}

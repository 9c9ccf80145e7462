import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { placeName } from '../../utils/places/place'
import BackButton from '../BackButton'
import ZoneTag from '../places/ZoneTag'
import Text from '../Text'
import { colors } from '../theme'

export default function SkylineHeader({ place, at }) {
  const { t } = useTranslation()

  return (
    <View className='flex-row items-center gap-2.5'>
      <BackButton surface={colors.frost} />
      <View className='flex-1'>
        <Text variant='heading' role='heading'>
          {t('skyline.title')}
        </Text>
        <Text variant='caption' color={colors.soft} numberOfLines={1}>
          {placeName(place)}
        </Text>
      </View>
      <ZoneTag place={place} at={at} />
    </View>
  )
}

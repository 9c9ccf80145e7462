import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Text from '../Text'
import { colors } from '../theme'

const CREDIT = '© OpenStreetMap · GeoNames'

/** The small print under a map: whose data it shows, and whether its streets can be had. */
export default function MapCredit({ isOffline }) {
  const { t } = useTranslation()

  return (
    <View className='-mt-1 mb-1 self-center rounded-full bg-smoke px-2'>
      <Text
        variant='tag'
        color={colors.soft}
        className='text-center'
        style={{ fontSize: 10, fontWeight: 'normal' }}
      >
        {isOffline ? `${t('map.offline')} · ${CREDIT}` : CREDIT}
      </Text>
    </View>
  )
}

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Glass from '../Glass'
import RidgeDrawing from '../svg/RidgeDrawing'
import Text from '../Text'
import { colors } from '../theme'

/** A picture of the kind of notification that the user is being asked to allow. */
export default function ExampleAlert() {
  const { t } = useTranslation()

  return (
    <Glass className='mb-32 mt-4 flex-row items-center gap-3 p-3' aria-hidden>
      <RidgeDrawing size={40} />
      <View className='flex-1'>
        <Text variant='strong'>{t('onboarding.example.title')}</Text>
        <Text variant='caption' color={colors.soft}>
          {t('onboarding.example.body')}
        </Text>
      </View>
    </Glass>
  )
}

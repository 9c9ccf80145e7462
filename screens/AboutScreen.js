import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Page from '../components/Page'
import Screen from '../components/Screen'
import CreditRows from '../components/settings/CreditRows'
import PrivacyRows from '../components/settings/PrivacyRows'
import RidgeDrawing from '../components/svg/RidgeDrawing'
import Text from '../components/Text'
import { colors } from '../components/theme'

export default function AboutScreen() {
  const { t } = useTranslation()

  return (
    <Screen title={t('settings.about.title')} exit='back'>
      <Page>
        <View className='items-center gap-1 px-4 py-3'>
          <RidgeDrawing size={88} />
          <Text variant='heading' className='pt-2'>
            Rimlight
          </Text>
          <Text variant='caption' color={colors.muted}>
            {t('settings.about.version', { version: Constants.expoConfig.version })}
          </Text>
          <Text color={colors.muted} className='pt-2 text-center'>
            {t('settings.about.summary')}
          </Text>
        </View>
        <CreditRows />
        <PrivacyRows />
      </Page>
    </Screen>
  )
}

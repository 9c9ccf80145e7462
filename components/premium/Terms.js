import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useServices from '../../hooks/useServices'
import Button from '../Button'
import Text from '../Text'
import { colors } from '../theme'

const TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/'

/** The small print that the App Store asks of a subscription. */
export default function Terms() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { links } = useServices()

  return (
    <>
      <Text variant='caption' color={colors.muted} className='px-1'>
        {t('premium.renewal')}
      </Text>
      <View className='flex-row flex-wrap justify-center'>
        <Button
          kind='quiet'
          role='link'
          label={t('premium.terms')}
          onPress={() => links.openUrl(TERMS_URL)}
        />
        <Button
          kind='quiet'
          role='link'
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('About')}
        />
      </View>
    </>
  )
}

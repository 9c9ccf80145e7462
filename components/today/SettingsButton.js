import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import RoundButton from '../RoundButton'

export default function SettingsButton({ surface }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <RoundButton
      icon='settings'
      label={t('settings.title')}
      surface={surface}
      onPress={() => navigation.navigate('Settings')}
    />
  )
}

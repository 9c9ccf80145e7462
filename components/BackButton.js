import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import RoundButton from './RoundButton'

/** `kind` is 'back', or 'close' on a screen that slid up. */
export default function BackButton({ kind = 'back', surface }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <RoundButton
      icon={kind === 'close' ? 'close' : 'chevron-back'}
      label={t(`common.${kind}`)}
      surface={surface}
      onPress={navigation.goBack}
    />
  )
}

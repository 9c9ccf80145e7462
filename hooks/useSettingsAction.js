import { useTranslation } from 'react-i18next'

import useServices from './useServices'

/** The action that a toast or a notice offers when only the phone's settings can help. */
export default function useSettingsAction() {
  const { t } = useTranslation()
  const { links } = useServices()
  return { label: t('common.openSettings'), onPress: links.openSettings }
}

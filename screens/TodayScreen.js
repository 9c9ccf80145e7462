import { useTranslation } from 'react-i18next'

import NoPlace from '../components/places/NoPlace'
import Screen from '../components/Screen'
import PlaceDay from '../components/today/PlaceDay'
import SettingsButton from '../components/today/SettingsButton'
import useActivePlace from '../hooks/useActivePlace'
import useTodayLink from '../hooks/useTodayLink'

export default function TodayScreen() {
  const { t } = useTranslation()
  const place = useActivePlace()
  useTodayLink()

  if (place) return <PlaceDay place={place} />

  return (
    <Screen title={t('tabs.today')} actions={<SettingsButton />}>
      <NoPlace />
    </Screen>
  )
}

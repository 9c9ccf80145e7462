import { useTranslation } from 'react-i18next'

import NoPlace from '../components/places/NoPlace'
import Screen from '../components/Screen'
import GlancePage from '../components/widgets/GlancePage'
import { selectSavedPlaces, usePlaces } from '../stores/places'

export default function WidgetsScreen() {
  const { t } = useTranslation()
  const hasPlace = usePlaces((state) => selectSavedPlaces(state).length > 0)

  return (
    <Screen title={t('widgets.title')} exit='back'>
      {hasPlace ? <GlancePage /> : <NoPlace />}
    </Screen>
  )
}

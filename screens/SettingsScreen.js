import { useTranslation } from 'react-i18next'

import AccountRows from '../components/account/AccountRows'
import ListRow from '../components/ListRow'
import Page from '../components/Page'
import PremiumRows from '../components/premium/PremiumRows'
import RowGroup from '../components/RowGroup'
import Screen from '../components/Screen'
import DisplayRows from '../components/settings/DisplayRows'

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation()

  return (
    <Screen title={t('settings.title')} exit='back'>
      <Page>
        <DisplayRows />
        <PremiumRows />
        <AccountRows />
        <RowGroup title='Rimlight'>
          <ListRow
            icon='grid'
            label={t('widgets.title')}
            onPress={() => navigation.navigate('Widgets')}
          />
          <ListRow
            icon='information-circle'
            label={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Page>
    </Screen>
  )
}

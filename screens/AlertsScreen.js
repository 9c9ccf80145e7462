import { useTranslation } from 'react-i18next'

import AlertBanners from '../components/alerts/AlertBanners'
import RuleList from '../components/alerts/RuleList'
import Starters from '../components/alerts/Starters'
import Page from '../components/Page'
import RoundButton from '../components/RoundButton'
import Screen from '../components/Screen'
import useAlertInputs from '../hooks/useAlertInputs'

export default function AlertsScreen({ navigation }) {
  const { t } = useTranslation()
  const inputs = useAlertInputs()
  const addRule = () => navigation.navigate('AlertEditor')

  return (
    <Screen
      title={t('tabs.alerts')}
      actions={<RoundButton icon='add' label={t('alerts.add')} onPress={addRule} />}
    >
      {inputs.rules.length > 0 ? (
        <RuleList inputs={inputs} />
      ) : (
        <Page>
          <AlertBanners inputs={inputs} />
          <Starters onCustom={addRule} />
        </Page>
      )}
    </Screen>
  )
}

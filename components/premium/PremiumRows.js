import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import useFormat from '../../hooks/useFormat'
import useIsPremium from '../../hooks/useIsPremium'
import useRestore from '../../hooks/useRestore'
import useServices from '../../hooks/useServices'
import { useDevice } from '../../stores/device'
import { useEntitlement } from '../../stores/entitlement'
import { planText } from '../../utils/premium/premiumText'
import ListRow from '../ListRow'
import RowGroup from '../RowGroup'
import { colors } from '../theme'

const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions'

/** For Settings: the plan that the user is on or the way to one, and Restore purchases. */
export default function PremiumRows() {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const { links } = useServices()
  const isPremium = useIsPremium()
  const entitlement = useEntitlement()
  const timezone = useDevice((device) => device.timezone)
  const { restore, isRestoring } = useRestore()

  return (
    <RowGroup title={t('premium.title')}>
      {isPremium ? (
        <ListRow
          accessible
          icon='checkmark-circle'
          iconColor={colors.on}
          label={t('premium.isOn')}
          detail={planText(entitlement, timezone, format)}
        />
      ) : (
        <ListRow
          icon='sparkles'
          iconColor={colors.action}
          label={t('premium.discover')}
          detail={t('premium.summary')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {isPremium && entitlement.expiresAt !== null && (
        <ListRow
          role='link'
          icon='card'
          label={t('premium.manage')}
          onPress={() => links.openUrl(SUBSCRIPTIONS_URL)}
        />
      )}
      <ListRow icon='refresh' label={t('premium.restore')} disabled={isRestoring} onPress={restore}>
        {isRestoring && <ActivityIndicator color={colors.ink} />}
      </ListRow>
    </RowGroup>
  )
}

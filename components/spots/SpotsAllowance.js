import { useTranslation } from 'react-i18next'

import useGate from '../../hooks/useGate'
import { featureText } from '../../utils/premium/premiumText'
import ListRow from '../ListRow'
import Panel from '../Panel'

/** Tells a user who has used up the free Spots how to get more. */
export default function SpotsAllowance({ count }) {
  const { t } = useTranslation()
  const { isLocked, openPaywall } = useGate('spots', count)
  if (!isLocked) return null

  const { name, detail } = featureText('spots', { t })
  return (
    <Panel>
      <ListRow icon='lock-closed' label={name} detail={detail} onPress={() => openPaywall()} />
    </Panel>
  )
}

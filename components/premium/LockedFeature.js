import { useTranslation } from 'react-i18next'

import FeatureCard from './FeatureCard'
import useGate from '../../hooks/useGate'
import Button from '../Button'
import Page from '../Page'

/** Stands in for a premium screen's content, should premium end while that screen is open. */
export default function LockedFeature({ feature }) {
  const { t } = useTranslation()
  const { openPaywall } = useGate(feature)

  return (
    <Page>
      <FeatureCard feature={feature} />
      <Button icon='lock-open' label={t('premium.discover')} onPress={() => openPaywall()} />
    </Page>
  )
}

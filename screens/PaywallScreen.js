import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '../components/Button'
import Footer from '../components/Footer'
import Page from '../components/Page'
import FeatureCard from '../components/premium/FeatureCard'
import { FEATURES } from '../components/premium/features'
import Offer from '../components/premium/Offer'
import OtherFeatures from '../components/premium/OtherFeatures'
import Terms from '../components/premium/Terms'
import Screen from '../components/Screen'
import useIsPremium from '../hooks/useIsPremium'
import useLoadedList from '../hooks/useLoadedList'
import useRestore from '../hooks/useRestore'
import useServices from '../hooks/useServices'
import { GATED_FEATURES } from '../utils/premium/gates'

/** A link can put any text in the params, or leave them out. */
function readParams({ feature, next } = {}) {
  if (!GATED_FEATURES.includes(feature)) return { feature: GATED_FEATURES[0] }
  return { feature, screen: next?.screen ?? FEATURES[feature].screen, params: next?.params }
}

/**
 * Leads with the `feature` that was tapped. Once the user has premium it gives way to the `next`
 * screen, or the feature's own, or else the one that opened it.
 */
export default function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { billing } = useServices()
  const isPremium = useIsPremium()
  const isFocused = useIsFocused()
  const offer = useLoadedList(billing.getProducts)
  const { restore, isRestoring } = useRestore()
  const { feature, screen, params } = readParams(route.params)

  useEffect(() => {
    if (!isPremium || !isFocused) return

    if (screen) navigation.popTo(screen, params, { merge: true })
    else navigation.goBack()
  }, [isPremium, isFocused, navigation, screen, params])

  const restoreButton = (
    <Button
      kind='quiet'
      label={t('premium.restoreShort')}
      aria-label={t('premium.restore')}
      isBusy={isRestoring}
      className='-my-1 -mr-3'
      onPress={restore}
    />
  )

  return (
    <Screen title={t('premium.title')} exit='close' actions={restoreButton}>
      <Page>
        <FeatureCard feature={feature} />
        <OtherFeatures besides={feature} />
        {offer.items.length > 0 && <Terms />}
      </Page>
      <Footer>
        <Offer {...offer} />
      </Footer>
    </Screen>
  )
}

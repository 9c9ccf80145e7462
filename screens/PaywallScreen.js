import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Button from '../components/Button'
import Page from '../components/Page'
import FeatureCard from '../components/premium/FeatureCard'
import { FEATURES } from '../components/premium/features'
import Offer from '../components/premium/Offer'
import OtherFeatures from '../components/premium/OtherFeatures'
import Terms from '../components/premium/Terms'
import Screen from '../components/Screen'
import { spacing } from '../components/theme'
import useIsPremium from '../hooks/useIsPremium'
import useProducts from '../hooks/useProducts'
import useRestore from '../hooks/useRestore'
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
  const insets = useSafeAreaInsets()
  const isPremium = useIsPremium()
  const isFocused = useIsFocused()
  const offer = useProducts()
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
        {offer.products.length > 0 && <Terms />}
      </Page>
      <View
        className='gap-2.5 border-t border-line px-4 pt-3'
        style={{ paddingBottom: insets.bottom + spacing.gap }}
      >
        <Offer {...offer} />
      </View>
    </Screen>
  )
}

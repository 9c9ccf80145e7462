import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import PlanCard from './PlanCard'
import useServices from '../../hooks/useServices'
import { buyPremium } from '../../jobs/entitlement'
import { PRODUCT_IDS, yearlySavingPercent } from '../../utils/premium/products'
import Button from '../Button'
import Notice from '../Notice'
import { colors } from '../theme'

/** The store's products to choose from, and the button that buys the chosen one. */
export default function Plans({ products }) {
  const { t } = useTranslation()
  const services = useServices()
  const [chosenId, setChosenId] = useState(PRODUCT_IDS.yearly)
  const [status, setStatus] = useState(null)
  const chosen = products.find(({ id }) => id === chosenId) ?? products[0]

  async function buy() {
    setStatus('buying')
    setStatus(await buyPremium(services, chosen.id))
  }

  return (
    <>
      {status === 'refused' && <Notice color={colors.danger} message={t('premium.refused')} />}
      {status === 'pending' && <Notice icon='time' message={t('premium.pending')} />}
      <View role='radiogroup' aria-label={t('premium.plan')} className='flex-row gap-2 pt-1'>
        {products.map((product) => (
          <PlanCard
            key={product.id}
            product={product}
            savingPercent={product.id === PRODUCT_IDS.yearly ? yearlySavingPercent(products) : 0}
            isChosen={product === chosen}
            onPress={() => setChosenId(product.id)}
          />
        ))}
      </View>
      <Button label={t('premium.buy')} isBusy={status === 'buying'} onPress={buy} />
    </>
  )
}

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Plans from './Plans'
import Notice from '../Notice'
import Skeleton from '../Skeleton'

/** What the store has for sale, or why there is nothing. */
export default function Offer({ status, items: products, retry }) {
  const { t } = useTranslation()

  if (status === 'loading') {
    return (
      <View accessible role='progressbar' aria-label={t('premium.loading')} className='gap-9 pt-9'>
        <View className='flex-row gap-8 px-4'>
          <Skeleton className='h-6 flex-1' />
          <Skeleton className='h-6 flex-1' />
          <Skeleton className='h-6 flex-1' />
        </View>
        <Skeleton className='h-[50px]' />
      </View>
    )
  }
  if (status === 'failed') {
    const action = { label: t('common.retry'), onPress: retry }
    return <Notice icon='cloud-offline' message={t('premium.noPrices')} action={action} />
  }
  if (products.length === 0) return <Notice message={t('premium.unavailable')} />

  return <Plans products={products} />
}

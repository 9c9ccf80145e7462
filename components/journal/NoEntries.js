import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { journal } from '../../stores/journal'
import { showToast } from '../../stores/toast'
import Button from '../Button'
import EmptyState from '../EmptyState'
import Skeleton from '../Skeleton'

function Loading() {
  const { t } = useTranslation()

  return (
    <View accessible role='progressbar' aria-label={t('journal.loading')} className='gap-3 pt-5'>
      <Skeleton className='h-5 w-40' />
      <View className='aspect-[3/2] rounded-panel bg-panel' />
    </View>
  )
}

function Failed() {
  const { t } = useTranslation()
  const title = t('journal.failed.title')
  const retry = () => journal.load().catch(() => showToast({ message: title }))

  return (
    <EmptyState icon='alert' title={title} message={t('journal.failed.message')}>
      <Button label={t('common.retry')} onPress={retry} />
    </EmptyState>
  )
}

/** Stands where entries would. `icon`, `title` and `message` are for a journal that is empty. */
export default function NoEntries({ status, ...emptyState }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  if (status === 'loading') return <Loading />
  if (status === 'failed') return <Failed />

  return (
    <EmptyState {...emptyState}>
      <Button
        icon='add'
        label={t('journal.add')}
        onPress={() => navigation.navigate('EntryEditor')}
      />
    </EmptyState>
  )
}

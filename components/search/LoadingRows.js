import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Panel from '../Panel'
import Skeleton from '../Skeleton'

const NAME_WIDTHS = ['w-2/5', 'w-1/4', 'w-1/3']

export default function LoadingRows() {
  const { t } = useTranslation()

  return (
    <Panel accessible role='progressbar' aria-label={t('search.loading')}>
      {NAME_WIDTHS.map((width) => (
        <View key={width} className='h-[60px] flex-row items-center gap-3 px-3.5'>
          <Skeleton className='h-9 w-9' />
          <View className='flex-1 gap-2'>
            <Skeleton className={`h-3 ${width}`} />
            <Skeleton className='h-2.5 w-3/5' />
          </View>
        </View>
      ))}
    </Panel>
  )
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useServices from '../../hooks/useServices'
import Icon from '../Icon'
import Panel from '../Panel'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'
import WholePhoto from './WholePhoto'
import ZoomedPhoto from './ZoomedPhoto'

export default function EntryPhoto({ entry }) {
  const { t } = useTranslation()
  const { photos } = useServices()
  const [isZoomed, setIsZoomed] = useState(false)

  if (!entry.localPhotoUri) {
    return (
      <Panel className='aspect-[3/2] items-center justify-center gap-2 p-6'>
        <Icon name='cloud-download-outline' size={32} color={colors.muted} />
        <Text color={colors.muted} className='text-center'>
          {t('journal.entry.notDownloaded')}
        </Text>
      </Panel>
    )
  }

  const uri = photos.uri(entry.localPhotoUri)
  return (
    <View>
      <Touchable aria-label={t('journal.entry.zoom')} onPress={() => setIsZoomed(true)}>
        <WholePhoto uri={uri} narrowest={3 / 4} />
        <View className='absolute bottom-2.5 right-2.5 rounded-full bg-smoke p-2'>
          <Icon name='expand' size={16} />
        </View>
      </Touchable>
      {isZoomed && <ZoomedPhoto uri={uri} onClose={() => setIsZoomed(false)} />}
    </View>
  )
}

import { Image } from 'expo-image'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useServices from '../../hooks/useServices'
import Icon from '../Icon'
import Panel from '../Panel'
import Text from '../Text'
import { colors } from '../theme'
import ZoomedPhoto from './ZoomedPhoto'

const USUAL_ASPECT_RATIO = 4 / 3
// A taller photo would push everything else off the screen. Zooming shows all of it.
const TALLEST_ASPECT_RATIO = 3 / 4

export default function EntryPhoto({ entry }) {
  const { t } = useTranslation()
  const { photos } = useServices()
  const [isZoomed, setIsZoomed] = useState(false)
  const [aspectRatio, setAspectRatio] = useState(USUAL_ASPECT_RATIO)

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
      <Panel aria-label={t('journal.entry.zoom')} onPress={() => setIsZoomed(true)}>
        <Image
          source={{ uri }}
          style={{ aspectRatio: Math.max(aspectRatio, TALLEST_ASPECT_RATIO) }}
          cachePolicy='memory'
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
        <View className='absolute bottom-2.5 right-2.5 rounded-full bg-smoke p-2'>
          <Icon name='expand' size={16} />
        </View>
      </Panel>
      {isZoomed && <ZoomedPhoto uri={uri} onClose={() => setIsZoomed(false)} />}
    </View>
  )
}

import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import useServices from '../../hooks/useServices'
import Icon from '../Icon'
import { colors } from '../theme'

/** Fills its parent with an entry's photo. `isLarge` takes the photo itself, to stay sharp. */
export default function Thumbnail({ entry, isLarge = false }) {
  const { photos } = useServices()
  const path = entry.localPhotoUri

  return (
    <View className='absolute inset-0 items-center justify-center bg-raised'>
      {path ? (
        <Image
          source={{ uri: isLarge ? photos.uri(path) : photos.thumbnailUri(path) }}
          style={StyleSheet.absoluteFill}
          // A disk cache would keep a copy of the photo after its entry is deleted.
          cachePolicy='memory'
          testID='thumbnail'
        />
      ) : (
        <Icon name='cloud-download-outline' color={colors.muted} />
      )}
    </View>
  )
}

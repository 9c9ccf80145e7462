import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import cardSize from './cardSize'
import { TEMPLATES } from './templates'

/** A card at its full size, in a `look` of `{ template, shape, photoUri }`. */
export default function Card({ card, look, photoProps, ...props }) {
  const Template = TEMPLATES[look.template]
  const photo = look.photoUri && (
    <Image
      source={{ uri: look.photoUri }}
      style={StyleSheet.absoluteFill}
      cachePolicy='memory'
      {...photoProps}
    />
  )

  return (
    // React Native would otherwise merge this view into its parent, and leave nothing to capture.
    <View collapsable={false} style={[cardSize(look.shape), { overflow: 'hidden' }]} {...props}>
      <Template card={card} photo={photo} isStory={look.shape === 'story'} />
    </View>
  )
}

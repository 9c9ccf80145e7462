import { Image } from 'expo-image'
import { useState } from 'react'

import { colors, radii } from '../theme'

const USUAL_ASPECT_RATIO = 4 / 3

/** A photo across the page, uncropped. One narrower than `narrowest` gets bars at its sides. */
export default function WholePhoto({ uri, narrowest }) {
  const [aspectRatio, setAspectRatio] = useState(USUAL_ASPECT_RATIO)

  return (
    <Image
      source={{ uri }}
      style={{
        width: '100%',
        aspectRatio: Math.max(aspectRatio, narrowest),
        borderRadius: radii.panel,
        backgroundColor: colors.panel,
      }}
      contentFit='contain'
      cachePolicy='memory'
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  )
}

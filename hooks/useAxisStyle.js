import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular'
import { useFont } from '@shopify/react-native-skia'

import { colors } from '../components/theme'

/** What every axis of a chart shares. Skia draws its labels, and loads the font for itself. */
export default function useAxisStyle() {
  const font = useFont(Outfit_400Regular, 12)
  return { font, labelColor: colors.muted, lineColor: colors.line, labelOffset: 6 }
}

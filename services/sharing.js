import * as Sharing from 'expo-sharing'
import { PixelRatio, Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'

export const sharing = {
  /** Draws a view as a PNG of `{ width, height }` pixels, and hands it to the share sheet. */
  async shareView(view, { width, height }) {
    // view-shot takes the size in points on iOS, and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1
    const file = await captureRef(view, {
      format: 'png',
      fileName: 'Rimlight',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    })
    await Sharing.shareAsync(file, { mimeType: 'image/png', UTI: 'public.png' })
  },
}

import { useWindowDimensions } from 'react-native'

// The narrowest phone that the full layouts fit.
const FULL_WIDTH_PX = 375

/** True on a small phone, or where large text leaves as little room. */
export default function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < FULL_WIDTH_PX
}

import { useState } from 'react'

/** Measures a view for a drawing. Pass `onLayout` to the view; `width` is 0 until it has a size. */
export default function useWidth() {
  const [width, setWidth] = useState(0)
  return { width, onLayout: (event) => setWidth(event.nativeEvent.layout.width) }
}

import { useId } from 'react'

/** An id for a gradient or a clip that no other drawing shares, and the `url` that refers to it. */
export default function useSvgId() {
  const id = useId()
  return { id, url: `url(#${id})` }
}

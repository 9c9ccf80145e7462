import { fromByteArray } from 'base64-js'
import { useEffect, useRef, useState } from 'react'

import useServices from './useServices'

/**
 * The app's end of the bridge to the map page. It sends each part of `scene` that is not the very
 * value last sent, so keep the parts in memos. `handlers` take the page's messages by type.
 */
export default function useMapBridge(scene, handlers) {
  const { streets } = useServices()
  const page = useRef(null)
  // Null until the page is ready.
  const sentScene = useRef(null)
  const [isOffline, setIsOffline] = useState(false)

  const send = (type, value) => page.current?.postMessage(JSON.stringify({ type, value }))

  function sendChangesSince(before) {
    const changes = Object.entries(scene).filter(([part, value]) => value !== before[part])
    if (changes.length > 0) send('scene', Object.fromEntries(changes))
    sentScene.current = scene
  }

  async function sendTile(path) {
    const reply = await streets.tile(path).then(
      (bytes) => (bytes ? { status: 'ok', base64: fromByteArray(bytes) } : { status: 'none' }),
      () => ({ status: 'failed' })
    )
    setIsOffline(reply.status === 'failed')
    send('tile', { path, ...reply })
  }

  function onMessage(text) {
    const { type, value } = JSON.parse(text)
    if (type === 'ready') sendChangesSince({})
    else if (type === 'needTile') sendTile(value)
    else handlers[type](value)
  }

  useEffect(() => {
    if (sentScene.current) sendChangesSince(sentScene.current)
  })

  return { page, onMessage, isOffline }
}

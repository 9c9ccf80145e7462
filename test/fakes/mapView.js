import { useEffect, useImperativeHandle, useState } from 'react'

/**
 * A map that draws nothing. `MapView.pages` holds one page for each that was shown, with the
 * `messages` that it got, the `scene` that they add up to, and `say(type, value)` to answer back.
 */
export function fakeMapView() {
  function MapView({ ref, onMessage }) {
    const [page] = useState(createPage)
    useImperativeHandle(ref, () => page)
    useEffect(() => page.answerTo(onMessage))
    useEffect(() => {
      MapView.pages.push(page)
      page.say('ready')
    }, [page])
    return null
  }
  MapView.pages = []
  return MapView
}

function createPage() {
  let onMessage

  const page = {
    messages: [],
    scene: {},
    answerTo(listener) {
      onMessage = listener
    },
    say(type, value) {
      onMessage(JSON.stringify({ type, value }))
    },
    postMessage(text) {
      const message = JSON.parse(text)
      page.messages.push(message)
      if (message.type === 'scene') Object.assign(page.scene, message.value)
    },
  }
  return page
}

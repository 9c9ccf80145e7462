import { Asset } from 'expo-asset'
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'

import MAP_PAGE from '../../assets/map.html'

// What react-native-webview puts in a page before its scripts run.
const BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, window.origin) }
</script>`

async function bridgedPageUrl() {
  const reply = await fetch(Asset.fromModule(MAP_PAGE).uri)
  const html = (await reply.text()).replace('<script', `${BRIDGE}<script`)
  return URL.createObjectURL(new Blob([html], { type: 'text/html' }))
}

let pageUrl

/** The real map page in an iframe, since a browser has no WebView. */
export default function MapFrame({ ref, onMessage }) {
  const frame = useRef(null)
  const [source, setSource] = useState(null)

  useImperativeHandle(ref, () => ({
    postMessage: (text) => frame.current.contentWindow.postMessage(text, window.origin),
  }))

  const receive = useEffectEvent((event) => {
    if (event.source === frame.current?.contentWindow) onMessage(event.data)
  })

  useEffect(() => {
    pageUrl ??= bridgedPageUrl()
    pageUrl.then(setSource)
    window.addEventListener('message', receive)
    return () => window.removeEventListener('message', receive)
  }, [])

  return source && <iframe ref={frame} name='map' src={source} style={{ flex: 1, border: 0 }} />
}

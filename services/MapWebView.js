import { useAssets } from 'expo-asset'
import { useReducer } from 'react'
import { WebView } from 'react-native-webview'

import MAP_PAGE from '../assets/map.html'

/** The map page. `ref.postMessage(text)` sends to it, and `onMessage(text)` hears from it. */
export default function MapWebView({ ref, onMessage }) {
  // An Android release keeps its assets where a WebView cannot open them, so this makes a file.
  const [assets, error] = useAssets(MAP_PAGE)
  // The system may end the page's process to free memory, and Android cannot reuse the view then.
  const [restarts, restart] = useReducer((count) => count + 1, 0)

  if (error) throw error
  if (!assets) return null

  return (
    <WebView
      key={restarts}
      ref={ref}
      source={{ uri: assets[0].localUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      scrollEnabled={false}
      overScrollMode='never'
      setBuiltInZoomControls={false}
      style={{ backgroundColor: 'transparent' }}
    />
  )
}

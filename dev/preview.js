// The dev entry in a browser. A test can set `window.rimlightPreview` before the page loads.

import { registerRootComponent } from 'expo'
import { lazy, Suspense } from 'react'
import { TextInput } from 'react-native'

const {
  apiUrl = `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
  hasPanel = true,
} = window.rimlightPreview ?? {}

// The bottom sheet's text field calls this, and react-native-web has it only under an older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField

async function loadSkia() {
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: '/canvaskit.js', onload, onerror })
    )
  })
  globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (file) => `/${file}` })
}

// Skia must be there before anything imports it.
const Preview = lazy(async () => {
  await loadSkia()
  const DevApp = require('./DevApp').default
  const services = require('./standIns').createPreviewServices(apiUrl)
  window.rimlightServices = services
  return { default: () => <DevApp services={services} hasPanel={hasPanel} /> }
})

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
))

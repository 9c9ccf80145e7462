import { setTimeout as sleep } from 'node:timers/promises'

const PAGE_URL = new URL('../../../assets/map.html', import.meta.url).href

// These three run in the page.

function addBridge() {
  window.ReactNativeWebView = { postMessage: (text) => window.tellTest(text) }
}

// As react-native-webview does it.
function deliver({ platform, data }) {
  const target = platform === 'android' ? document : window
  target.dispatchEvent(new MessageEvent('message', { data }))
}

async function comeToRest() {
  const map = window.rimlightMap
  // A tile that fails starts no frame, and so no 'idle' would follow it.
  const repainting = setInterval(() => map.triggerRepaint(), 50)
  await map.once('idle')
  clearInterval(repainting)
}

/**
 * The built map page from file://, with the network off, showing a first `scene`. `answerTile(path)`
 * stands in for the app.
 */
export async function openMapPage(
  browser,
  scene,
  { platform = 'ios', answerTile = () => ({ status: 'none' }) } = {}
) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    offline: true,
  })
  const heard = new Map()
  const errors = []
  page.on('pageerror', (error) => errors.push(error.message))
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()))

  const send = (type, value) =>
    page.evaluate(deliver, { platform, data: JSON.stringify({ type, value }) })
  let tilesSent = Promise.resolve()

  await page.exposeFunction('tellTest', (text) => {
    const { type, value } = JSON.parse(text)
    if (type === 'needTile') tilesSent = send('tile', { path: value, ...answerTile(value) })
    else if (!heard.has(type)) heard.set(type, value)
  })

  async function settle() {
    let awaited
    while (awaited !== tilesSent) {
      awaited = tilesSent
      await awaited
      await page.evaluate(comeToRest)
    }
  }

  async function show(changes) {
    await send('scene', changes)
    await settle()
  }

  /** The value of the first message of a type, once the page has sent one. */
  async function hear(type) {
    while (!heard.has(type)) await sleep(50)
    return heard.get(type)
  }

  /** The properties of each feature that a layer has on the screen. */
  const drawnIn = (layer) =>
    page.evaluate(
      (id) =>
        window.rimlightMap.queryRenderedFeatures({ layers: [id] }).map((each) => each.properties),
      layer
    )

  await page.addInitScript(addBridge)
  await page.goto(PAGE_URL)
  await show({ language: 'en', insets: { top: 0, bottom: 0 }, ...scene })
  return {
    page,
    hear,
    errors,
    show,
    settle,
    drawnIn,
    close: () => settle().then(() => page.close()),
  }
}

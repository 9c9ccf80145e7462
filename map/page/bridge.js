// The page's end of the bridge. docs/map.md lists the messages.

export function tellApp(type, value) {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type, value }))
}

/** `handlers` holds a function for each type of message. */
export function listenToApp(handlers) {
  function receive({ data }) {
    const { type, value } = JSON.parse(data)
    handlers[type](value)
  }
  // iOS sends to the window and Android to the document. Capturing hears both.
  window.addEventListener('message', receive, { capture: true })
}

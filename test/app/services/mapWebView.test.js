import { fireEvent, render, screen } from '@testing-library/react-native'

import MapWebView from '../../../services/MapWebView'

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))
jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///cache/map.html' }]] }))

test('the page is loaded from its file, which the WebView may read', () => {
  render(<MapWebView />)

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///cache/map.html' },
    originWhitelist: ['file://*'],
    allowFileAccess: true,
  })
})

test('what the page says is passed on as text', () => {
  const onMessage = jest.fn()
  render(<MapWebView onMessage={onMessage} />)
  fireEvent(screen.root, 'message', { nativeEvent: { data: '{"type":"ready"}' } })

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}')
})

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'after %s, a new WebView takes over',
  (event) => {
    render(<MapWebView />)
    const first = screen.root
    fireEvent(first, event)

    expect(screen.root === first).toBe(false)
  }
)

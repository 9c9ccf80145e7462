import { View } from 'react-native'

import App from '../App'
import DevPanel from './panel/DevPanel'

export default function DevApp({ services, hasPanel }) {
  return (
    <View style={{ flex: 1, overflow: 'hidden' }}>
      <App services={services} />
      {hasPanel && <DevPanel services={services} />}
    </View>
  )
}

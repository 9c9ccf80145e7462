import { View } from 'react-native'

import { fakePermission } from './permission'

function Preview(props) {
  return <View testID='camera' {...props} />
}

export function fakeCamera({ answer = 'granted' } = {}) {
  return { ...fakePermission(answer), Preview }
}

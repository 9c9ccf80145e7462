import '@shopify/react-native-skia/jestSetup'
import 'react-native-gesture-handler/jestSetup'
import './setupLogic'

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config') }))
// Jest loads a build of this in which the gestures are not worklets, and it says so for every row.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable')

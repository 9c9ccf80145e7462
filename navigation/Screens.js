import { createNativeStackNavigator } from '@react-navigation/native-stack'

import Tabs from './Tabs'
import AboutScreen from '../screens/AboutScreen'
import AlertEditorScreen from '../screens/AlertEditorScreen'
import CalendarScreen from '../screens/CalendarScreen'
import EntryEditorScreen from '../screens/EntryEditorScreen'
import EntryScreen from '../screens/EntryScreen'
import InsightsScreen from '../screens/InsightsScreen'
import OnboardingScreen from '../screens/OnboardingScreen'
import PaywallScreen from '../screens/PaywallScreen'
import SearchScreen from '../screens/SearchScreen'
import SettingsScreen from '../screens/SettingsScreen'
import ShadowMapScreen from '../screens/ShadowMapScreen'
import ShareCardScreen from '../screens/ShareCardScreen'
import SignInScreen from '../screens/SignInScreen'
import SkylineScreen from '../screens/SkylineScreen'
import SunPathScreen from '../screens/SunPathScreen'
import WeekScreen from '../screens/WeekScreen'
import WidgetsScreen from '../screens/WidgetsScreen'
import { useSettings } from '../stores/settings'

const Stack = createNativeStackNavigator()

// These are not native modals, which on iOS would cover the app's sheets and toasts.
const SLIDE_UP = { animation: 'slide_from_bottom', gestureEnabled: false }
// From iOS 26, a swipe anywhere on the screen would otherwise go back.
const DRAGGED_SIDEWAYS = { fullScreenGestureEnabled: false }

export default function Screens() {
  const isOnboarded = useSettings((settings) => settings.isOnboarded)

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <Stack.Screen name='Tabs' component={Tabs} />
      ) : (
        <Stack.Screen name='Onboarding' component={OnboardingScreen} />
      )}
      <Stack.Screen name='Search' component={SearchScreen} />
      <Stack.Screen name='Week' component={WeekScreen} />
      <Stack.Screen name='Widgets' component={WidgetsScreen} />
      <Stack.Screen name='Entry' component={EntryScreen} />
      <Stack.Screen name='Calendar' component={CalendarScreen} />
      <Stack.Screen name='Insights' component={InsightsScreen} />
      <Stack.Screen name='Settings' component={SettingsScreen} />
      <Stack.Screen name='SignIn' component={SignInScreen} />
      <Stack.Screen name='About' component={AboutScreen} />
      <Stack.Group screenOptions={DRAGGED_SIDEWAYS}>
        <Stack.Screen name='Skyline' component={SkylineScreen} />
        <Stack.Screen name='ShadowMap' component={ShadowMapScreen} />
        <Stack.Screen name='SunPath' component={SunPathScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={SLIDE_UP}>
        <Stack.Screen name='AlertEditor' component={AlertEditorScreen} />
        <Stack.Screen name='EntryEditor' component={EntryEditorScreen} />
        <Stack.Screen name='ShareCard' component={ShareCardScreen} />
        <Stack.Screen name='Paywall' component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  )
}

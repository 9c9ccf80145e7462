import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import TabIcon from '../components/TabIcon'
import { colors, TAB_BAR_PX } from '../components/theme'
import AlertsScreen from '../screens/AlertsScreen'
import JournalScreen from '../screens/JournalScreen'
import MapScreen from '../screens/MapScreen'
import SpotsScreen from '../screens/SpotsScreen'
import TodayScreen from '../screens/TodayScreen'

const Tab = createBottomTabNavigator()

export default function Tabs() {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  const tab = (key, icon) => ({
    title: t(`tabs.${key}`),
    tabBarAccessibilityLabel: t(`tabs.${key}`),
    tabBarIcon: (props) => <TabIcon name={icon} {...props} />,
  })

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.ink,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        // "Aujourd’hui" needs the tab's own padding on a narrow phone.
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, marginTop: 3, minWidth: 64 },
        tabBarStyle: { height: TAB_BAR_PX + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen name='Today' component={TodayScreen} options={tab('today', 'sunny')} />
      <Tab.Screen name='Map' component={MapScreen} options={tab('map', 'map')} />
      <Tab.Screen name='Spots' component={SpotsScreen} options={tab('spots', 'star')} />
      <Tab.Screen name='Alerts' component={AlertsScreen} options={tab('alerts', 'notifications')} />
      <Tab.Screen name='Journal' component={JournalScreen} options={tab('journal', 'images')} />
    </Tab.Navigator>
  )
}

import InsightsGlimpse from './glimpses/InsightsGlimpse'
import MinScoreGlimpse from './glimpses/MinScoreGlimpse'
import ShadowMapGlimpse from './glimpses/ShadowMapGlimpse'
import SpotsGlimpse from './glimpses/SpotsGlimpse'
import SunPathGlimpse from './glimpses/SunPathGlimpse'
import WeekGlimpse from './glimpses/WeekGlimpse'
import WidgetsGlimpse from './glimpses/WidgetsGlimpse'

/** How the Paywall shows each gated feature, and its `screen` if it has one of its own. */
export const FEATURES = {
  week: { icon: 'calendar', Glimpse: WeekGlimpse, screen: 'Week' },
  widgets: { icon: 'grid', Glimpse: WidgetsGlimpse, screen: 'Widgets' },
  shadowMap: { icon: 'business', Glimpse: ShadowMapGlimpse, screen: 'ShadowMap' },
  sunPath: { icon: 'scan', Glimpse: SunPathGlimpse, screen: 'SunPath' },
  spots: { icon: 'star', Glimpse: SpotsGlimpse },
  minScore: { icon: 'notifications', Glimpse: MinScoreGlimpse },
  insights: { icon: 'stats-chart', Glimpse: InsightsGlimpse, screen: 'Insights' },
}

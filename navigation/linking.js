import { useSettings } from '../stores/settings'

/** Which screen each `rimlight://` link opens. docs/links.md lists them. */
export default function linking(links) {
  return {
    prefixes: ['rimlight://'],
    filter: () => useSettings.getState().isOnboarded,
    getInitialURL: links.initialUrl,
    subscribe: links.onOpen,
    config: {
      // A screen opened from a cold start still has Today to go back to.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Today: 'today',
            Map: 'map',
            Spots: 'spots',
            Alerts: 'alerts',
            Journal: 'journal',
          },
        },
        Widgets: 'widgets',
        Paywall: 'paywall',
      },
    },
  }
}

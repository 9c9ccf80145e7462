const appGroupOf = require('../../plugins/apple/appGroupOf')

module.exports = (config) => ({
  type: 'watch-widget',
  name: 'RimlightComplications',
  displayName: config.name,
  // An extension's identifier has to begin with that of the app around it.
  bundleIdentifier: '.watch.complications',
  entitlements: appGroupOf(config),
})

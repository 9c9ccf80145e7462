const appGroupOf = require('../../plugins/apple/appGroupOf')

module.exports = (config) => ({
  type: 'widget',
  name: 'RimlightWidgets',
  displayName: config.name,
  entitlements: appGroupOf(config),
})

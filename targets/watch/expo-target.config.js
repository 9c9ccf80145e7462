const appGroupOf = require('../../plugins/apple/appGroupOf')

module.exports = (config) => ({
  type: 'watch',
  name: 'RimlightWatch',
  displayName: config.name,
  icon: '../../assets/icon.png',
  entitlements: appGroupOf(config),
})

const APP_GROUPS = 'com.apple.security.application-groups'

/** The entitlement that puts a target in the app's own group, where the glance is. */
module.exports = (config) => ({ [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] })

const {
  AndroidConfig,
  withEntitlementsPlist,
  withMainApplication,
  withPlugins,
} = require('expo/config-plugins')

const NOTIFICATIONS = {
  icon: './assets/notification-icon.png',
  color: '#fbbf24',
  // modules/alarms plays the same file.
  sounds: ['./assets/alarm.wav'],
}

const ANDROID_PERMISSIONS = [
  // To be on the minute. expo-notifications uses it if it is granted, but does not declare it.
  'android.permission.SCHEDULE_EXACT_ALARM',
  // To ring over the lock screen until stopped, also after a restart.
  'android.permission.USE_FULL_SCREEN_INTENT',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'android.permission.RECEIVE_BOOT_COMPLETED',
]

// Moves the rest of MainApplication's onCreate into a function that waits. FirstUnlock.kt says why.
const START_AFTER_UNLOCK = `super.onCreate()
    app.rimlight.alarms.FirstUnlock.whenDone(this) { startApp() }
  }

  private fun startApp() {`

function withStartAfterUnlock(config) {
  return withMainApplication(config, (application) => {
    const { contents } = application.modResults
    if (!contents.includes(START_AFTER_UNLOCK)) {
      application.modResults.contents = contents.replace('super.onCreate()', START_AFTER_UNLOCK)
    }
    return application
  })
}

function withTimeSensitiveNotifications(config) {
  return withEntitlementsPlist(config, (plist) => {
    plist.modResults['com.apple.developer.usernotifications.time-sensitive'] = true
    return plist
  })
}

module.exports = function withAlerts(config) {
  return withPlugins(config, [
    ['expo-notifications', NOTIFICATIONS],
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
    withStartAfterUnlock,
    withTimeSensitiveNotifications,
  ])
}

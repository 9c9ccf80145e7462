const { AndroidConfig, withGradleProperties, withPlugins } = require('expo/config-plugins')

// Android's AsyncStorage stops at 6 MB unless told otherwise, which 5,000 entries would fill.
const STORAGE_MEGABYTES = 200

function withRoomForEntries(config) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MEGABYTES)
    )
    return gradle
  })
}

/** The journal reads photos and where they were taken. It records no sound and saves to no album. */
module.exports = function withPhotos(config) {
  return withPlugins(config, [
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-media-library',
      {
        granularPermissions: ['photo'],
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
        savePhotosPermission: false,
      },
    ],
    withRoomForEntries,
  ])
}

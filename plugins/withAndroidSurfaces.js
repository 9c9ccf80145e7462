// What Android's widgets, voice and watch need of the app's own project. The rest of their manifest
// is in modules/glance-android, and Gradle merges it in.

const {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withPlugins,
  withSettingsGradle,
} = require('expo/config-plugins')

const SHORTCUTS = 'android.app.shortcuts'

const PROJECTS = `
include ':glance-core', ':wear'
project(':glance-core').projectDir = new File(rootDir, '../modules/glance-android/core')
project(':wear').projectDir = new File(rootDir, '../targets/wear')
`

const ALL_LANGUAGES = `
// Voice answers in the language chosen in the app, so a phone needs more than its own.
android.bundle.language.enableSplit = false
`

function appending(lines) {
  return (config) => {
    if (!config.modResults.contents.includes(lines)) config.modResults.contents += lines
    return config
  }
}

// Android reads shortcuts only from the launcher's activity.
function addShortcuts(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults)
  const others = (activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== SHORTCUTS)
  const shortcuts = {
    $: { 'android:name': SHORTCUTS, 'android:resource': '@xml/glance_shortcuts' },
  }
  activity['meta-data'] = [...others, shortcuts]
  return config
}

module.exports = (config) =>
  withPlugins(config, [
    [withSettingsGradle, appending(PROJECTS)],
    [withAppBuildGradle, appending(ALL_LANGUAGES)],
    [withAndroidManifest, addShortcuts],
  ])

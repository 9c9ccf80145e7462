const withTargets = require('@bacons/apple-targets/app.plugin')
const {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins')

const withSharedFiles = require('./apple/withSharedFiles')

// A launch for the background task connects no scene, so nothing else would start JavaScript.
// In a development build, the launcher picks the bundle.
const LAUNCH = `    AppSurfaces.launch()
#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions, bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif`

const withLiveActivities = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSSupportsLiveActivities = true
    return mod
  })

const withLaunchCall = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: LAUNCH,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: 'rimlight-surfaces',
      comment: '//',
    }).contents
    return mod
  })

/** The widgets, the control, the live countdown, Siri and the watch. See docs/apple.md. */
module.exports = (config) =>
  withPlugins(config, [withLiveActivities, withLaunchCall, withTargets, withSharedFiles])

const withTargets = require('@bacons/apple-targets/app.plugin')
const {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins')

const withSharedFiles = require('./apple/withSharedFiles')

const withLiveActivities = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSSupportsLiveActivities = true
    return mod
  })

const withLaunchCall = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    AppSurfaces.launch()',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'rimlight-surfaces',
      comment: '//',
    }).contents
    return mod
  })

/** The widgets, the control, the live countdown, Siri and the watch. See docs/apple.md. */
module.exports = (config) =>
  withPlugins(config, [withLiveActivities, withLaunchCall, withTargets, withSharedFiles])

// apple-targets has a `_shared` folder of its own, but it cannot pick targets, and it lists the
// folder's files as exceptions, which tells Xcode to leave them out.

const { writeFileSync } = require('node:fs')
const path = require('node:path')

const { PBXFileSystemSynchronizedRootGroup, XcodeProject } = require('@bacons/xcode')
const { build } = require('@bacons/xcode/json')
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins')

const APP = 'Rimlight'
const WIDGETS = 'RimlightWidgets'
const WATCH = 'RimlightWatch'
const COMPLICATIONS = 'RimlightComplications'

// The folders under targets/ that are no target's own, and the targets that compile each.
const FOLDERS = {
  core: [APP, WIDGETS, WATCH, COMPLICATIONS],
  common: [APP, WIDGETS, WATCH, COMPLICATIONS],
  app: [APP],
  phone: [APP, WIDGETS],
  views: [WIDGETS, WATCH, COMPLICATIONS],
  accessories: [WIDGETS, COMPLICATIONS],
}

const FONTS = [
  require.resolve('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf'),
  require.resolve('@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf'),
]

function targetsNamed(project, names) {
  return project.rootObject.props.targets.filter((target) => names.includes(target.props.name))
}

function addFolders(project) {
  const parent = project.rootObject.props.mainGroup.createGroup({
    name: 'Shared',
    path: '../targets',
  })

  for (const [name, targetNames] of Object.entries(FOLDERS)) {
    const folder = PBXFileSystemSynchronizedRootGroup.create(project, {
      path: name,
      sourceTree: '<group>',
    })
    parent.props.children.push(folder)
    for (const { props } of targetsNamed(project, targetNames)) {
      props.fileSystemSynchronizedGroups = [...(props.fileSystemSynchronizedGroups ?? []), folder]
    }
  }
}

function addFonts(project) {
  const parent = project.rootObject.props.mainGroup.createGroup({ name: 'Fonts' })

  for (const font of FONTS) {
    const fileRef = parent.createFile({ path: path.relative(project.getProjectRoot(), font) })
    for (const target of targetsNamed(project, FOLDERS.views)) {
      target.getResourcesBuildPhase().createFile({ fileRef })
    }
  }
}

/** Runs last of all, when apple-targets has written its targets to the project. */
module.exports = (config) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const file = IOSConfig.Paths.getPBXProjectPath(mod.modRequest.projectRoot)
      const project = XcodeProject.open(file)
      addFolders(project)
      addFonts(project)
      project.rootObject.props.knownRegions = ['Base', ...Object.keys(config.locales)]
      writeFileSync(file, build(project.toJSON()))
      return mod
    },
  ])

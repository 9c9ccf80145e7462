import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { XcodeProject } from '@bacons/xcode'

import { prebuild } from './prebuild.mjs'

// A target compiles all that is in its folders, but for the files that are excepted for it.
function filesOf(target, root) {
  return target.props.fileSystemSynchronizedGroups.flatMap(({ props: folder }) => {
    const excepted = (folder.exceptions ?? [])
      .filter((exception) => exception.props.target === target)
      .flatMap((exception) => exception.props.membershipExceptions)
    return readdirSync(path.join(root, 'targets', folder.path))
      .filter((file) => !excepted.includes(file))
      .map((file) => `targets/${folder.path}/${file}`)
  })
}

function phaseFiles(target, isa) {
  return target.props.buildPhases
    .filter((phase) => phase.isa === isa)
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path))
}

function describeTarget(target, root) {
  const configuration = target.getDefaultConfiguration()
  const files = filesOf(target, root)
  const sources = files.filter((file) => file.endsWith('.swift'))

  return {
    name: target.props.name,
    settings: configuration.props.buildSettings,
    info: configuration.getInfoPlist(),
    entitlements: configuration.getEntitlements(),
    embedded: phaseFiles(target, 'PBXCopyFilesBuildPhase').sort(),
    resources: phaseFiles(target, 'PBXResourcesBuildPhase').map((file) =>
      path.resolve(root, 'ios', file)
    ),
    files,
    swift: sources.map((file) => readFileSync(path.join(root, file), 'utf8')).join('\n'),
  }
}

/** Generates the Xcode project. Returns its `root`, and its `targets` as plain data by name. */
export function generateXcodeProject() {
  const root = prebuild('ios')
  const project = XcodeProject.open(path.join(root, 'ios/Rimlight.xcodeproj/project.pbxproj'))
  const targets = project.rootObject.props.targets.map((target) => describeTarget(target, root))
  return { root, targets: Object.fromEntries(targets.map((target) => [target.name, target])) }
}

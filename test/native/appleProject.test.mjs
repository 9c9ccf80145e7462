import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, test } from 'node:test'

import { captures, projectText } from './support/sourceText.mjs'
import { projectFiles, run } from './support/tools.mjs'
import { generateXcodeProject } from './support/xcodeProject.mjs'

const { root, targets } = generateXcodeProject()
const { Rimlight: app, RimlightWidgets: widgets } = targets
const { RimlightWatch: watch, RimlightComplications: complications } = targets

const TYPE_DECLARATION = /^(?:final )?(?:struct|enum|class|protocol|typealias) (\w+)/gm
const COMMENT_OR_STRING = /"[^"\n]*"|\/\/.*/g
const OUR_TYPES = captures(projectText('targets/*.swift'), TYPE_DECLARATION)

const importsOf = ({ swift }) => captures(swift, /^(?:internal )?import (\w+)/gm)
const usageKeysOf = ({ info }) =>
  Object.keys(info).filter((key) => key.endsWith('UsageDescription'))

test('the app embeds the widgets and the watch app', () => {
  assert.deepEqual(app.embedded, ['RimlightWatch.app', 'RimlightWidgets.appex'])
})

test('the watch app embeds its complications', () => {
  assert.deepEqual(watch.embedded, ['RimlightComplications.appex'])
})

test('each identifier extends that of the bundle around it', () => {
  assert.deepEqual(
    [widgets, watch, complications].map(({ settings }) => settings.PRODUCT_BUNDLE_IDENTIFIER),
    ['app.rimlight.widget', 'app.rimlight.watch', 'app.rimlight.watch.complications']
  )
})

test('the app and its widgets are built for iOS 18, which brought controls', () => {
  const versions = [app, widgets].map(({ settings }) => Number(settings.IPHONEOS_DEPLOYMENT_TARGET))

  assert.deepEqual(versions, [18, 18])
})

test('the app declares Live Activities', () => {
  assert.equal(app.info.NSSupportsLiveActivities, true)
})

test('the app explains each permission that it asks for, and no other', () => {
  assert.deepEqual(usageKeysOf(app).sort(), [
    'NSAlarmKitUsageDescription',
    'NSCameraUsageDescription',
    // The development client's own. It takes this out of a release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])
})

test('the app gives the module its host before JavaScript starts', () => {
  const delegate = readFileSync(path.join(root, 'ios/Rimlight/AppDelegate.swift'), 'utf8')

  assert.match(delegate, /didFinishLaunching.*AppSurfaces\.launch\(\).*initializeReactHost/s)
})

test('Expo links the glance module under the name that the app imports', () => {
  const { modules } = JSON.parse(
    run('npx', ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'])
  )
  const linked = modules.find(({ packageName }) => packageName === 'glance-apple')

  assert.ok(importsOf(app).includes(linked.swiftModuleNames[0]))
})

test('the module has just the functions that the JavaScript calls', () => {
  const called = captures(
    projectText('services/glance.js', 'services/countdown.js'),
    /native\.(\w+)/g
  )
  const declared = captures(projectText('modules/glance-apple/*.swift'), /AsyncFunction\("(\w+)"/g)

  assert.deepEqual(declared, called)
})

test('every Swift file and string catalogue under targets/ belongs to a target', () => {
  const members = Object.values(targets).flatMap(({ files }) => files)
  const files = projectFiles('targets/*.swift', 'targets/*.xcstrings')

  assert.deepEqual(
    files.filter((file) => !members.includes(file)),
    []
  )
})

test('Siri’s shortcuts and their phrases are in the app alone', () => {
  const owners = Object.values(targets).filter(({ files }) =>
    files.some((file) => /Shortcuts\./.test(file))
  )

  assert.deepEqual(owners, [app])
})

test('the app has each intent that a widget’s button runs in it', () => {
  const tapped = captures(widgets.swift, /Button\((?:intent|action): (\w+)\(/g)
  const declared = captures(app.swift, TYPE_DECLARATION)

  assert.notEqual(tapped.length, 0)
  assert.deepEqual(
    tapped.filter((intent) => !declared.includes(intent)),
    []
  )
})

test('the watch imports nothing that only a phone has', () => {
  const imported = [watch, complications].flatMap(importsOf)

  assert.deepEqual(
    ['ActivityKit', 'AlarmKit', 'RimlightGlance'].filter((name) => imported.includes(name)),
    []
  )
})

test('the widgets’ colours are the app’s', () => {
  const appColors = captures(projectText('components/theme.js', 'utils/palette.js'), /'(#\w{6})'/g)
  const swiftColors = captures(projectText('targets/*.swift'), /"(#\w{6})"/g)

  assert.deepEqual(
    swiftColors.filter((color) => !appColors.includes(color)),
    []
  )
})

for (const target of [app, widgets, watch, complications]) {
  describe(target.name, () => {
    test('is entitled to the app group that its code opens', () => {
      assert.deepEqual(
        target.entitlements['com.apple.security.application-groups'],
        captures(target.swift, /"(group\.[\w.]+)"/g)
      )
    })

    test('compiles each of our types that it uses, once', () => {
      const words = captures(target.swift.replace(COMMENT_OR_STRING, ''), /(\w+)/g)
      const declared = [...target.swift.matchAll(TYPE_DECLARATION)].map(([, name]) => name)

      assert.deepEqual(
        declared.sort(),
        OUR_TYPES.filter((type) => words.includes(type))
      )
    })

    test('has the native strings', () => {
      assert.ok(target.files.includes('targets/common/Localizable.xcstrings'))
    })
  })
}

for (const target of [widgets, watch, complications]) {
  test(`${target.name} has one entry point`, () => {
    assert.equal(target.swift.match(/^@main$/gm).length, 1)
  })

  test(`${target.name} carries the fonts that it declares`, () => {
    const carried = target.resources.filter(existsSync).map((file) => path.basename(file))

    assert.deepEqual(carried, target.info.UIAppFonts)
  })
}

import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'

import { captured, readAndroidModule } from './support/androidModule.mjs'
import { elementsIn, PHONE_RES, readXml } from './support/androidXml.mjs'
import { prebuild } from './support/prebuild.mjs'
import { run } from './support/tools.mjs'
import appConfig from '../../app.config.js'
import { ANSWERS } from '../../utils/voice/answers.js'

const project = prebuild('android')
const phone = await readAndroidModule('modules/glance-android/android')
const watch = await readAndroidModule('targets/wear')
const shortcuts = elementsIn(await readXml(`${PHONE_RES}/xml/glance_shortcuts.xml`))

const read = (file) => readFileSync(path.join(project, file), 'utf8')
const valuesOf = (elements, name) => elements.flatMap(({ attributes }) => attributes[name] ?? [])

for (const name of [':glance-core', ':wear']) {
  test(`the build includes ${name}`, () => {
    const settings = read('android/settings.gradle')
    const [folder] = captured(settings, new RegExp(`'${name}'\\).projectDir = .*'(.+)'`, 'g'))

    assert.match(settings, new RegExp(`^include .*'${name}'`, 'm'))
    assert.ok(existsSync(path.join(project, 'android', folder, 'build.gradle')))
  })
}

test('Expo links the glance module by a class that exists', () => {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json']
  const { modules } = JSON.parse(run('npx', command))
  const [linked] = modules.find(({ packageName }) => packageName === 'glance-android').projects

  assert.ok(phone.classes.includes(linked.modules[0].classifier))
})

test('the module has exactly the functions that the services call', () => {
  const services = read('services/glance.js') + read('services/countdown.js')

  assert.deepEqual(
    captured(phone.sources.join(), /AsyncFunction.*\("(\w+)"\)/g).sort(),
    captured(services, /native\.(\w+)\(/g).sort()
  )
})

for (const [name, { manifest, namespace, classes }] of Object.entries({ phone, watch })) {
  test(`the ${name}’s manifest lists exactly the components that it has classes for`, () => {
    const components = manifest.filter(({ tag }) =>
      ['activity', 'receiver', 'service'].includes(tag)
    )
    const listed = valuesOf(components, 'android:name').map((relative) => namespace + relative)

    assert.deepEqual(listed.sort(), classes.filter((each) => !each.endsWith('Module')).sort())
  })
}

test('surfaces are drawn again after a restart, an update and a change of the clock', () => {
  const receiver = phone.manifest.find(
    ({ attributes }) => attributes['android:name'] === '.RefreshReceiver'
  )
  const [filter] = receiver.children

  assert.deepEqual(valuesOf(filter.children, 'android:name'), [
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
  ])
})

for (const widget of ['next_light', 'sky', 'sun_tracker']) {
  const { attributes } = await readXml(`${PHONE_RES}/xml/glance_${widget}.xml`)

  test(`the ${widget} widget is configured by a class that exists`, () => {
    assert.ok(phone.classes.includes(attributes['android:configure']))
  })

  test(`the ${widget} widget is offered on the lock screen`, () => {
    assert.match(attributes['android:widgetCategory'], /keyguard/)
  })
}

test('the launcher’s activity carries the shortcuts', async () => {
  const manifest = await readXml(path.join(project, 'android/app/src/main/AndroidManifest.xml'))
  const main = elementsIn(manifest).find(
    ({ attributes }) => attributes['android:name'] === '.MainActivity'
  )

  assert.deepEqual(valuesOf(main.children, 'android:resource'), ['@xml/glance_shortcuts'])
})

test('every shortcut and App Action leads to a class of this app', () => {
  const intents = shortcuts.filter(({ tag }) => tag === 'intent')
  const astray = intents.filter(
    ({ attributes }) =>
      attributes['android:targetPackage'] !== appConfig.android.package ||
      !phone.classes.includes(attributes['android:targetClass'])
  )

  assert.notEqual(intents.length, 0)
  assert.deepEqual(astray, [])
})

const features = shortcuts
  .filter(({ children }) => children[0]?.tag === 'capability-binding')
  .map((shortcut) => [
    shortcut.attributes['android:shortcutId'],
    ...valuesOf(elementsIn(shortcut), 'android:value'),
  ])

test('Assistant is told of every question, and of the countdown', () => {
  assert.deepEqual(
    features.map(([question]) => question).sort(),
    [...Object.keys(ANSWERS), 'bestSpot', 'countdown'].sort()
  )
})

test('Assistant and the Kotlin give each question the same phrases', () => {
  const pairs = phone.sources.join().matchAll(/"(\w+)" to R\.array\.(\w+)/g)

  assert.deepEqual(
    [...pairs].map(([, question, array]) => [question, `@array/${array}`]),
    features
  )
})

test('the watch listens on the path that the phone sends to', () => {
  const core = read(
    'modules/glance-android/core/src/main/kotlin/app/rimlight/glance/core/WatchParcel.kt'
  )

  assert.deepEqual(
    valuesOf(watch.manifest, 'android:path'),
    captured(core, /PARCEL_PATH = "(.+)"/g)
  )
})
